// Giving some records to someone else.
import { setStringAsync } from 'expo-clipboard';
import { offerFile } from '#services/export/file';
import { loadFileFormats } from '#services/loadFileFormats.js';
import { countOf } from '#words/format.js';
import { describeState } from '#words/labels.js';
import { selectProductState } from '../indexes/productStates.js';
import { showError, showToast } from '../session/feedback.js';

const NO_FILE = 'The file could not be made. This device may be out of storage. Try again.';

const handingOver = (failure, work) => async (dispatch, getState) => {
  try {
    const message = await work(await loadFileFormats(), getState());
    if (message) dispatch(showToast(message));
  } catch {
    dispatch(showError(failure));
  }
};

function shortlist({ shortlistTable }, entity, ids, state) {
  function stateOf(product) {
    const followUpState = selectProductState(state, product);
    return followUpState && describeState(followUpState).label;
  }
  return shortlistTable(entity, ids, state.records, entity === 'product' && { 'Follow-up state': stateOf });
}

export const copyAsTable = (entity, ids) =>
  handingOver('The table could not be copied. Share it as CSV instead.', async (formats, state) => {
    const table = shortlist(formats, entity, ids, state);
    if (!(await setStringAsync(formats.clipboardText(table)))) throw new Error('The clipboard refused.');
    return `Copied ${countOf(table.length - 1, entity)} as a table`;
  });

export const shareAsCsv = (entity, ids, title) =>
  handingOver(NO_FILE, (formats, state) => offerFile(title, 'csv', formats.csvText(shortlist(formats, entity, ids, state))));

export const shareAsVCard = (contact) =>
  handingOver(NO_FILE, ({ vcardText }, { records }) =>
    offerFile(contact.name, 'vcf', vcardText(contact, contact.website ?? records.exhibitor.get(contact.exhibitorId)?.website)),
  );
