// Everything that reads or writes a file's format. It loads as one piece, since Metro would put libraries that two
// pieces share into the app's first download.
export { buildArchive } from './export/archive.js';
export { shortlistTable } from './export/columns.js';
export { clipboardText, csvText } from './export/tableText.js';
export { vcardText } from './export/vcardText.js';
export { ENCODINGS } from '#common/input/importing/encodings.js';
export { MEANINGS } from '#common/input/importing/meanings.js';
export { previewImport } from '#common/input/importing/preview.js';
export { encodingOf, readFile, readText } from '#common/input/importing/source.js';
