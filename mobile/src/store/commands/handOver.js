// Giving some records to someone else.
import { setStringAsync } from 'expo-clipboard';
import { offerFile } from '#services/export/file';
import { loadFileFormats } from '#services/loadFileFormats.js';
import { countOf } from '#words/format.js';
import { showError, showToast } from '../session/feedback.js';

const NO_FILE = 'The file could not be made. This device may be out of storage. Try again.';

const handingOver = (failure, work) => async (dispatch, getState) => {
  try {
    const message = await work(await loadFileFormats(), getState().records);
    if (message) dispatch(showToast(message));
  } catch {
    dispatch(showError(failure));
  }
};

export const copyAsTable = (entity, ids) =>
  handingOver('The table could not be copied. Share it as CSV instead.', async (formats, records) => {
    const table = formats.shortlistTable(entity, ids, records);
    if (!(await setStringAsync(formats.clipboardText(table)))) throw new Error('The clipboard refused.');
    return `Copied ${countOf(table.length - 1, entity)} as a table`;
  });

export const shareAsCsv = (entity, ids, title) =>
  handingOver(NO_FILE, (formats, records) =>
    offerFile(title, 'csv', formats.csvText(formats.shortlistTable(entity, ids, records))),
  );

export const shareAsVCard = (contact) =>
  handingOver(NO_FILE, ({ vcardText }, records) =>
    offerFile(contact.name, 'vcf', vcardText(contact, contact.website ?? records.exhibitor.get(contact.exhibitorId)?.website)),
  );
