import JSZip from 'jszip';
import { nextTask } from '../../pace.js';
import { decode } from './encodings.js';
import { checkBytes } from './refusals.js';

const BYTES_BETWEEN_RESTS = 1_000_000;

/** Opens a ZIP as `{ names, read(name) }`. Bytes are counted as they come out, since a bomb lies about its sizes. */
export async function openZip(bytes) {
  const { files } = await JSZip.loadAsync(bytes);
  let [total, restedAt] = [0, 0];

  const read = (name) =>
    new Promise((resolve, reject) => {
      const stream = files[name].internalStream('uint8array');
      stream.on('data', (piece) => {
        total += piece.length;
        if (total - restedAt < BYTES_BETWEEN_RESTS) return;
        restedAt = total;
        stream.pause();
        nextTask()
          .then(() => checkBytes(total, ' once unzipped'))
          .then(() => stream.resume(), reject);
      });
      stream.accumulate().then(resolve, reject);
    });

  return {
    names: Object.keys(files),
    async read(name) {
      const content = await read(name);
      checkBytes(total, ' once unzipped');
      return decode(content, 'utf-8');
    },
  };
}
