let address = null;

/** Frees the last export. The downloaded copy is the user's own. */
export function discardExport() {
  if (address) URL.revokeObjectURL(address);
  address = null;
}

/** Downloads the file. */
export async function offerExport(name, bytes) {
  discardExport();
  address = URL.createObjectURL(new Blob([bytes], { type: 'application/zip' }));
  Object.assign(document.createElement('a'), { href: address, download: name }).click();
}
