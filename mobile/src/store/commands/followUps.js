// What the user does to follow contacts up. Each is one transaction, and can be undone. Actions come as the user saw them.
import { correctEdits, eraseEdits, logEdits } from '#common/followUps/history.js';
import { actionEdit, actionText, doneEdit, moveEdit, openActions, planEdit, tagEdit } from '#common/followUps/rules.js';
import { describeDue } from '#words/followUpWords.js';
import { countOf } from '#words/format.js';
import { describeState } from '#words/labels.js';
import { newId } from '#services/ids.js';
import { selectCard } from '../indexes/board.js';
import { selectToday } from '../session/calendar.js';
import { showError, showToast } from '../session/feedback.js';
import { save } from './save.js';

/**
 * `plan({ cards, who, now, state, dispatch })` gives the `edits`, their `message` and any `offer`. `who` is the one contact's name, or
 * the count of several. Contacts deleted meanwhile are left out. `options` are those of `save`.
 */
const forContacts =
  (ids, plan, options) =>
  async (dispatch, getState, { account }) => {
    const state = getState();
    const cards = ids.flatMap((id) => selectCard(state, id) ?? []);
    if (!cards.length) {
      dispatch(showError('Not saved: this contact has been deleted.'));
      return false;
    }
    const now = new Date(account.now()).toISOString();
    const { edits, ...feedback } = plan({ cards, who: nameOrCount(cards), now, state, dispatch });
    return dispatch(save(edits, { undoable: true, ...feedback, ...options }));
  };

const nameOrCount = (cards) => (cards.length === 1 ? cards[0].contact.name : countOf(cards.length, 'contact'));
const stillStored = (state, actions) => actions.filter((action) => action && state.records.meeting.has(action.id));
const dueWords = (day, state) => describeDue(day, selectToday(state)).replace(/^./, (first) => first.toLowerCase());

export function finishActions(actions, options) {
  if (!actions.length) return showToast('No action is open');
  const what = actions.length === 1 ? `“${actionText(actions[0])}”` : countOf(actions.length, 'action');
  return forContacts(
    [...new Set(actions.map(({ contactId }) => contactId))],
    ({ who, now, state }) => ({
      edits: stillStored(state, actions).map((action) => doneEdit(action, now)),
      message: `${who}: ${what} done`,
    }),
    options,
  );
}

/** Open actions keep counting as overdue in Dormant, so a move there offers to close them. */
function closingOffer(followUpState, actions, dispatch) {
  if (followUpState !== 'Dormant' || !actions.length) return undefined;
  return { label: `Close ${countOf(actions.length, 'open action')}`, onPress: () => dispatch(finishActions(actions)) };
}

export const moveContacts = (ids, followUpState) =>
  forContacts(ids, ({ cards, who, dispatch }) => {
    const moving = cards.filter(({ contact }) => contact.followUpState !== followUpState);
    const { label } = describeState(followUpState);
    return {
      edits: moving.map(({ contact }) => moveEdit(contact, followUpState)),
      message: moving.length ? `${nameOrCount(moving)} moved to ${label}` : `${who}: already in ${label}`,
      offer: closingOffer(
        followUpState,
        cards.flatMap(({ meetings }) => openActions(meetings)),
        dispatch,
      ),
    };
  });

export const tagContacts = (ids, tags, options) =>
  forContacts(
    ids,
    ({ cards, who }) => ({
      edits: cards.map(({ contact }) => tagEdit(contact, tags)),
      message: `${who} tagged ${tags.join(', ')}`,
    }),
    options,
  );

/** Adds the entry `entryId`, dated now. */
export const logContact = (id, entryId, options) =>
  forContacts(
    [id],
    ({ cards: [{ contact, meetings }], who, now }) => ({
      edits: logEdits(contact, meetings, entryId, { contactedAt: now, createdAt: now }),
      message: `Contact with ${who} logged`,
    }),
    options,
  );

/**
 * One exchange and all that follows from it. `said` holds the fields of a new entry `entryId`, or with `entry`, those that
 * fill that one in. `closes` is an action, `next` the fields of another, and `move` is `{ from: contact, to: state }`.
 * `alsoAt(now)` gives more edits.
 */
export const noteExchange = ({ id, entry, entryId = newId(), said, closes, next, move, alsoAt, describe }, options) =>
  forContacts(
    [id],
    ({ cards: [{ contact, meetings }], who, now, state, dispatch }) => {
      const at = said.contactedAt ?? entry?.contactedAt ?? now;
      const leftOpen = openActions(meetings).filter((action) => action.id !== closes?.id);
      return {
        edits: [
          ...(entry
            ? correctEdits(contact, meetings, entry, said)
            : logEdits(contact, meetings, entryId, { ...said, contactedAt: at, createdAt: now })),
          ...stillStored(state, [closes]).map((action) => doneEdit(action, at)),
          ...(next ? [planEdit(newId(), id, next)] : []),
          ...(move ? [moveEdit(move.from, move.to)] : []),
          ...(alsoAt?.(now) ?? []),
        ],
        message: describe(who),
        offer: closingOffer(move?.to, leftOpen, dispatch),
      };
    },
    options,
  );

export const eraseEntry = (entry, options) =>
  forContacts(
    [entry.contactId],
    ({ cards: [{ contact, meetings }], who }) => ({
      edits: eraseEdits(contact, meetings, entry),
      message: `${who}: entry deleted`,
    }),
    options,
  );

/** Adds an action, `{ nextAction, nextActionDue }`, to each contact. */
export const addNextStep = (ids, fields, options) =>
  forContacts(
    ids,
    ({ cards, who, state }) => ({
      edits: cards.map(({ id }) => planEdit(newId(), id, fields)),
      message: `${who}: “${actionText(fields)}” ${fields.nextActionDue ? dueWords(fields.nextActionDue, state) : 'planned'}`,
    }),
    options,
  );

/** Moves `actions` to `nextActionDue`. A contact who has none of them gets one for that day. */
export const snoozeAll = (ids, actions, nextActionDue) =>
  forContacts(ids, ({ cards, who, state }) => {
    const byContact = new Map(stillStored(state, actions).map((action) => [action.contactId, action]));
    const toEdit = ({ id }) =>
      byContact.has(id) ? actionEdit(byContact.get(id), { nextActionDue }) : planEdit(newId(), id, { nextActionDue });
    return { edits: cards.map(toEdit), message: `${who}: ${dueWords(nextActionDue, state)}` };
  });

/** Lays `fields` over an action. `outcome` words it for the toast, unless its new date does. */
export const changeAction = (action, fields, outcome, options) =>
  forContacts(
    [action.contactId],
    ({ who, state }) => ({
      edits: [actionEdit(action, fields)],
      message: `${who}: ${fields.nextActionDue ? dueWords(fields.nextActionDue, state) : outcome}`,
    }),
    options,
  );
