// Getting in touch through the device's own apps.
import { setStringAsync } from 'expo-clipboard';
import { LONGEST_LINK, mailtoLink, messageLink, telLink } from '#common/followUps/links.js';
import { openLink } from '#services/openLink';
import { showError, showToast } from '../session/feedback.js';

const opens = async (link) =>
  Boolean(link) &&
  openLink(link).then(
    () => true,
    () => false,
  );
const copies = (text) => setStringAsync(text).catch(() => false);

const open = async (link, failure) => ((await opens(link)) ? null : showError(failure));
const copy = async (text) => ((await copies(text)) ? showToast(`Copied ${text}`) : showError(`${text} could not be copied.`));

/** Each way to reach a contact. `reach()` resolves with a toast to dispatch, or with null once another app has opened. */
export const waysToReach = ({ phones, emails, handle }, country) => [
  ...phones.map((value) => {
    const link = telLink(value, country);
    if (!link) return { verb: 'Copy phone', value, icon: 'content-copy', reach: () => copy(value) };
    return { verb: 'Call', value, icon: 'phone-outline', reach: () => open(link, `This device cannot call ${value}.`) };
  }),
  ...emails.map((value) => ({
    verb: 'Email',
    value,
    icon: 'email-outline',
    reach: () => open(mailtoLink(value), 'This device has no mail app set up.'),
  })),
  ...(handle ? [{ verb: 'Copy messaging handle', value: handle, icon: 'content-copy', reach: () => copy(handle) }] : []),
];

/**
 * Hands a message to the app of `route`, or to the clipboard if it has no link or is too long for one.
 * Resolves with `{ isCopied }`, or with `{ failure }` in words.
 */
export async function handOver(route, message) {
  const link = messageLink(route, message);
  const isCopied = !link || link.length > LONGEST_LINK;
  if (isCopied && !(await copies(message.body))) return { failure: 'The text could not be copied.' };
  if (link && !(await opens(isCopied ? messageLink(route, { ...message, body: '' }) : link)))
    return { failure: 'This device has no app set up for that. Choose another way, or copy the text.' };
  return { isCopied };
}
