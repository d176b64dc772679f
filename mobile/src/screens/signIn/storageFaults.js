import { NewerDatabaseError } from '#db/migrations.js';

const CAUSES = [
  [
    /quota|full/i,
    'This device is out of storage. Free some space, but not by clearing this app’s data, and try again. What you saved is still here.',
  ],
  [
    /^(SecurityError|UnknownError|NotAllowedError)/,
    'This browser does not let the app store anything, as in a private window. Open the app in a normal window.',
  ],
  [
    /^(NoModificationAllowedError|InvalidStateError)|locked/,
    'Another window still holds the app’s data. Close the app’s other windows and try again.',
  ],
  [/^NetworkError|wasm|fetch/i, 'Part of the app has not been downloaded yet. Check your connection and try again.'],
  [
    /malformed|not a database/,
    'The data on this device is damaged. Clear this app’s data in the browser’s or the phone’s settings, then sign in again: everything that was synced comes back.',
  ],
];
const OTHERWISE = 'The data on this device could not be read. Nothing has been changed. Try again, or restart the device.';

/** The cause of an error in the device's storage, in plain words, and what to do about it. */
export function explainStorageFault(error) {
  if (error instanceof NewerDatabaseError) return error.message;
  return CAUSES.find(([pattern]) => pattern.test(`${error.name}: ${error.message}`))?.[1] ?? OTHERWISE;
}
