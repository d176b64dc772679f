// Writing to one contact, or to several in turn. The `run` is a draft, so it survives a restart.
import { addDays, localDay } from '#common/days.js';
import { lastContacted } from '#common/followUps/history.js';
import { routesTo } from '#common/followUps/links.js';
import { openActions } from '#common/followUps/rules.js';
import { fillTemplate, listTemplates } from '#common/followUps/templates.js';
import { CHASE } from '#common/followUps/wordings.js';
import { namesOf } from '#words/followUpWords.js';
import { formatMoq, formatPrice, formatStand } from '#words/format.js';
import { newId } from '#services/ids.js';
import { selectProductsOf, selectWhereabouts } from '../indexes/contactFacts.js';
import { selectOwnCard } from '../records/ownCard.js';
import { derive, selectAll } from '../records/selectors.js';
import { showError } from '../session/feedback.js';
import { noteExchange } from './followUps.js';
import { keepDraft } from './save.js';

const CHASE_AFTER_DAYS = 7;

export const selectTemplates = derive([selectAll('template')], (stored) => listTemplates(stored.values()));

export const selectRoutes = (state, contact) => routesTo(contact, selectWhereabouts(state, contact).country);

function describeProduct(product) {
  const terms = [formatPrice(product), formatMoq(product)].filter(Boolean).join(', ');
  return `- ${product.name}${terms && ` (${terms})`}`;
}

const LEAST_INTEREST = 3;

/** Those rated low are left out, if there are others. */
function wanted(products) {
  const liked = products.filter(({ interest }) => interest >= LEAST_INTEREST);
  return liked.length ? liked : products;
}

export const selectOwnName = (state) => selectOwnCard(state).values.name || state.session.user.displayName;

/** The `{ subject, body }` that a template makes for a contact. */
export function selectMessage(state, contact, { subject, body }) {
  const { booth, show, company } = selectWhereabouts(state, contact);
  const own = selectOwnCard(state).values;
  const values = {
    name: contact.name,
    company,
    show: show?.name,
    booth: formatStand(booth),
    products: wanted(selectProductsOf(state, contact)).map(describeProduct).join('\n'),
    'my name': selectOwnName(state),
    'my company': own.company,
  };
  return { subject: fillTemplate(subject ?? '', values).replace(/\s+/g, ' '), body: fillTemplate(body ?? '', values) };
}

const TEMPLATE_FOR = { [CHASE]: 'chase', 'Ask for a quote': 'quote', 'Request samples': 'samples' };

/** The open action that a message does: one that asks for a message, or else the next. */
export const actionToClose = ({ meetings, action }) =>
  openActions(meetings).find(({ nextAction }) => Object.hasOwn(TEMPLATE_FOR, nextAction)) ?? action;

/** The one that the open action asks for. Otherwise a first message asks for a quote, and a later one chases. */
export function usualTemplateKey(card) {
  const words = actionToClose(card)?.nextAction;
  if (Object.hasOwn(TEMPLATE_FOR, words)) return TEMPLATE_FOR[words];
  return lastContacted(card.contact, card.meetings) ? 'chase' : 'quote';
}

/** Now, by the account's corrected clock. */
export const readClock =
  () =>
  (_dispatch, _getState, { account }) =>
    new Date(account.now()).toISOString();

export const runKey = (to) => `write/${to}`;

/** `to` names the run in the screen's address: one contact's id, or an id of its own. */
export const newRun = (records, to, ids, unreachable = []) => ({
  route: { name: 'Write', params: { to } },
  entity: 'message',
  title: namesOf(records, ids),
  ids,
  unreachable,
  skipped: [],
  entryIds: {},
  typed: {},
});

/** Resolves with the run's `to`, or with null once it has said why there is none. Of several, those with no address are left out. */
export const startWriting = (ids) => async (dispatch, getState) => {
  if (ids.length === 1) return ids[0];
  const state = getState();
  const contacts = ids.flatMap((id) => state.records.contact.get(id) ?? []);
  const [reachable, unreachable] = [[], []];
  for (const contact of contacts) (selectRoutes(state, contact).length ? reachable : unreachable).push(contact.id);
  const to = newId();
  if (reachable.length && (await dispatch(keepDraft(runKey(to), newRun(state.records, to, reachable, unreachable))))) return to;
  dispatch(
    showError(
      reachable.length
        ? 'This device could not store the list. Free some space and try again.'
        : 'None of them has an email, a phone or a handle.',
    ),
  );
  return null;
};

/** Who is still to be written to. It is read from the history, so that a kill repeats nobody and Undo steps back. */
export const stillToWrite = ({ contact, meeting }, { ids, skipped, entryIds }) =>
  ids.filter((id) => contact.has(id) && !meeting.has(entryIds[id]) && !skipped.includes(id));

/** Logs the message that the run has `opened`, closes the action that was open then, and plans the chase. */
export const logSent =
  ({ entryIds, opened: { id, at, channel, subject, body, action, isClosing, isChasing } }, options) =>
  (dispatch) => {
    const isMail = channel === 'mail';
    const exchange = {
      id,
      entryId: entryIds[id],
      said: {
        contactedAt: at,
        how: isMail ? 'email' : 'message',
        discussion: [isMail && subject, body].filter(Boolean).join('\n\n') || null,
      },
      closes: isClosing && action,
      next: isChasing && { nextAction: CHASE, nextActionDue: addDays(localDay(new Date(at)), CHASE_AFTER_DAYS) },
      describe: (who) => `Message to ${who} logged`,
    };
    return dispatch(noteExchange(exchange, options));
  };
