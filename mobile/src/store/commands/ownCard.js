import { cardEdit } from '#common/cards/ownCard.js';
import { newId } from '#services/ids.js';
import { selectOwnCard } from '../records/ownCard.js';
import { save } from './save.js';

/** Saves `change(card)`, and resolves with whether it was stored. */
export const changeCard = (change) => (dispatch, getState, runtime) => {
  const now = new Date(runtime.account.now()).toISOString();
  return dispatch(save([cardEdit(selectOwnCard(getState()), change, { now, secret: newId() })]));
};

/** Gives a stored card that has none a secret, without which its codes would never be brought up to date. */
export const giveCardASecret = () => (dispatch, getState) => {
  const original = selectOwnCard(getState());
  if (original.updatedAt && !original.secret) dispatch(changeCard((card) => card));
};
