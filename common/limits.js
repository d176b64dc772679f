/** Sizes past which input is refused, on the device and on the server alike. */
export const LIMITS = {
  lineLength: 500,
  notesLength: 20_000,
  listItems: 50,
  shortestPassword: 8,
  changesPerPush: 1000,
  requestBytes: 8 * 1024 * 1024,
  unknownFieldsLength: 50_000,
  cardBytes: 800,
  scannedBytes: 4096,
  pastedLength: 10_000,
  importBytes: 25_000_000,
  importRows: 50_000,
  undoSteps: 20,
};
