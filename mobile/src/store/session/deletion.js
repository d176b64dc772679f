// Deleting the account. The device notes the request before sending it, so that a lost answer still ends in a wipe.
import { createSlice } from '@reduxjs/toolkit';
import { ACCOUNT_DELETED, closeAccount } from './accountLifecycle.js';
import { accountOpened } from '../actions.js';

export const DELETION_UNCONFIRMED =
  'The server has not confirmed the deletion of your account. If it went through, this device is wiped as soon as it reaches the server.';

export const deletionSlice = createSlice({
  name: 'isDeletionUnconfirmed',
  initialState: false,
  reducers: { doubtChanged: (_state, { payload }) => payload },
  extraReducers: (builder) => builder.addCase(accountOpened, (_state, { payload }) => Boolean(payload.deleting)),
});

const { doubtChanged } = deletionSlice.actions;

export const selectIsDeletionUnconfirmed = (state) => state.isDeletionUnconfirmed;

/** Asks whether the account still exists, and if so withdraws the note. If it is gone, the server's 401 wipes the device. */
export const settleDeletion = () => async (dispatch, _getState, runtime) => {
  const { account, api } = runtime;
  if (!account) return;
  try {
    await api.account.me();
    await account.setDeleting(false);
  } catch {
    // The doubt stands, and shows in Settings.
  }
  if (runtime.account === account) dispatch(doubtChanged(account.deleting));
};

/** Resolves with a plain message if the account was not deleted, or may not have been. */
export const deleteAccount = () => async (dispatch, _getState, runtime) => {
  const { account, api } = runtime;
  try {
    // Without a connection this fails first, when it is still certain that nothing was sent.
    await api.account.me();
    await account.setDeleting(true);
  } catch (error) {
    return account.deleting ? DELETION_UNCONFIRMED : `Nothing was deleted. ${error.message}`;
  }

  dispatch(doubtChanged(false));
  try {
    await api.account.remove();
  } catch (error) {
    if (runtime.account === account) await dispatch(settleDeletion());
    return account.deleting ? DELETION_UNCONFIRMED : `Nothing was deleted. ${error.message}`;
  }

  if (runtime.account !== account) return null;
  return dispatch(closeAccount({ notice: ACCOUNT_DELETED, removeData: true })).then(
    () => null,
    () => 'Your account has been deleted, but this device could not be wiped. Restart the app to finish.',
  );
};
