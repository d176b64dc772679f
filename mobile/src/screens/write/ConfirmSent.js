import { actionText } from '#common/followUps/rules.js';
import { CHASE } from '#common/followUps/wordings.js';
import { Toggle } from '#components/fields/Toggle.js';
import { Notice } from '#components/Notice.js';
import { Section } from '#components/Page.js';
import { Text } from '#components/Text.js';
import { StepPage } from './StepPage.js';

function describeCopy({ channel, address }) {
  if (channel !== 'copy') return 'The text is too long for a link, so it was copied. Paste it into the message.';
  return `The text is copied. Paste it into your chat${address ? ` with ${address}` : ''}.`;
}

/** Opening another app is not sending, so nothing is logged until the user says so. */
export function ConfirmSent({ card: { contact }, writing: { run, changeAtOnce, confirmSent }, heading }) {
  const { opened } = run;
  const toggle = (name) => ({ isOn: opened[name], onChange: (isOn) => changeAtOnce({ opened: { ...opened, [name]: isOn } }) });
  return (
    <StepPage
      main={{ label: 'Sent', icon: 'check', onPress: confirmSent }}
      other={{ label: 'Not sent', onPress: () => changeAtOnce({ opened: null }) }}
    >
      {heading}
      {opened.isCopied && <Notice icon="content-copy" message={describeCopy(opened)} />}
      <Section title={`Did you send it to ${contact.name}?`}>
        <Text tone="subtle">“Sent” adds it to their history.</Text>
        {opened.action && <Toggle label={`Close “${actionText(opened.action)}”`} {...toggle('isClosing')} />}
        <Toggle label={`Plan “${CHASE}” in a week`} {...toggle('isChasing')} />
      </Section>
      <Section title={opened.channel === 'mail' && opened.subject ? opened.subject : 'Message'}>
        <Text selectable>{opened.body}</Text>
      </Section>
    </StepPage>
  );
}
