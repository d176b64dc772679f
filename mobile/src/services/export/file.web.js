import { describeFile } from './fileTypes.js';

let address = null;

/** Frees the last export. The downloaded copy is the user's own. */
export function discardExport() {
  if (address) URL.revokeObjectURL(address);
  address = null;
}

/** Downloads the file. */
export async function offerFile(title, ending, content) {
  const { name, mimeType } = describeFile(title, ending);
  discardExport();
  address = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: address, download: name }).click();
}
