import { bringIn } from '#db/copies.js';
import { removeLocalAccount } from '../session/accountLifecycle.js';
import { showError, showToast } from '../session/feedback.js';

/** Resolves with the accounts of this email that have data on this device, but for the open one and any being deleted. */
export const listOtherCopies = (email) => async (_dispatch, _getState, runtime) =>
  (await runtime.database.listAccounts()).filter(
    ({ id, user, deleting }) => id !== runtime.account?.id && !deleting && user.email.toLowerCase() === email.toLowerCase(),
  );

/** Brings a copy into the open account, and then removes it from the device. */
export const bringInCopy = (copy) => async (dispatch, _getState, runtime) => {
  try {
    await bringIn(runtime.account, copy);
    await dispatch(removeLocalAccount(copy));
    dispatch(showToast('The copy is now part of this account'));
  } catch {
    dispatch(showError('The copy could not be brought in, and is still on this device. Free some space and try again.'));
  }
};
