import JSZip from 'jszip';
import { approvedFields, OWN_CARD } from '#common/cards/publicCard.js';
import { nextTask } from '#common/pace.js';
import { exportData } from '#common/records/exportData.js';
import { wholeTable } from './columns.js';
import { csvText } from './tableText.js';

const PROGRESS_STEP = 5;

function compress(zip, onProgress) {
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'DEFLATE' });
  let reported = 0;
  return stream.accumulate(({ percent }) => {
    if (percent < reported + PROGRESS_STEP) return;
    reported = percent;
    onProgress(percent / 100);
    // JSZip waits with setImmediate, which on a phone does not let the screen draw.
    stream.pause();
    nextTask().then(() => stream.resume());
  });
}

/**
 * Resolves with the bytes of a ZIP: a JSON file for each entity, the user and the public card, and three spreadsheets.
 * `records` is `state.records`. The ZIP leaves the device, so it holds only the card's approved fields.
 */
export async function buildArchive({ user, card: { values, visibleKeys, updatedAt = null }, records }, onProgress = () => {}) {
  await nextTask();
  const entities = Object.keys(records).filter((entity) => entity !== OWN_CARD.entity);
  const data = exportData(Object.fromEntries(entities.map((entity) => [entity, [...records[entity].values()]])));
  const publicCard = updatedAt && { fields: approvedFields(values, visibleKeys), visibleKeys, updatedAt };
  const zip = new JSZip();

  // As bytes, since JSZip encodes text in pieces and can cut an emoji in two.
  const add = (name, text) => zip.file(name, new TextEncoder().encode(text));
  for (const entity of ['contact', 'exhibitor', 'product']) {
    await nextTask();
    add(`${entity}s.csv`, csvText(wholeTable(entity, records)));
  }
  for (const [name, content] of Object.entries({ user, publicCard, ...data })) {
    await nextTask();
    add(`${name.replace(/\W/g, '_')}.json`, JSON.stringify(content, null, 2));
  }
  return compress(zip, onProgress);
}
