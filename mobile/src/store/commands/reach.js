// Getting in touch through the device's own apps.
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { mailtoLink, telLink } from '#common/followUps/links.js';
import { showError, showToast } from '../session/feedback.js';

async function open(link, failure) {
  const isOpened =
    link &&
    (await openURL(link).then(
      () => true,
      () => false,
    ));
  return isOpened ? null : showError(failure);
}

async function copy(text) {
  const isCopied = await setStringAsync(text).catch(() => false);
  return isCopied ? showToast(`Copied ${text}`) : showError(`${text} could not be copied.`);
}

/** Each way to reach a contact. `reach()` resolves with a toast to dispatch, or with null once another app has opened. */
export const waysToReach = ({ phones, emails, handle }) => [
  ...phones.map((value) => ({
    verb: 'Call',
    value,
    icon: 'phone-outline',
    reach: () => open(telLink(value), `This device cannot call ${value}.`),
  })),
  ...emails.map((value) => ({
    verb: 'Email',
    value,
    icon: 'email-outline',
    reach: () => open(mailtoLink(value), 'This device has no mail app set up.'),
  })),
  ...(handle ? [{ verb: 'Copy messaging handle', value: handle, icon: 'content-copy', reach: () => copy(handle) }] : []),
];
