/** The words for each way to write: its `name` on a chip, and the button that opens it. */
export const CHANNELS = {
  mail: { name: 'Email', icon: 'email-outline', open: 'Open mail' },
  whatsapp: { name: 'WhatsApp', icon: 'whatsapp', open: 'Open WhatsApp' },
  sms: { name: 'SMS', icon: 'message-text-outline', open: 'Open SMS' },
  copy: { name: 'Copy for WeChat', icon: 'content-copy', open: 'Copy text' },
};
