// Everything that reads or writes a file's format. It loads as one piece, since Metro would put libraries that two
// pieces share into the app's first download.
export { buildArchive } from './export/archive.js';
export { shortlistTable } from './export/columns.js';
export { clipboardText, csvText } from './export/tableText.js';
export { vcardText } from './export/vcardText.js';
