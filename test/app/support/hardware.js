// Stand-ins for the camera, the file system, the file picker and the share sheet, and a fresh NFC chip for each test.
import { resetNfc } from './nfcChip.js';
import { resetPeripherals } from './peripherals.js';

jest.mock('expo-camera', () => require('./peripherals.js').cameraModule);
jest.mock('expo-file-system', () => require('./peripherals.js').fileSystemModule);
jest.mock('expo-sharing', () => require('./peripherals.js').sharingModule);
jest.mock('expo-document-picker', () => require('./peripherals.js').documentPickerModule);

// A phone has no Buffer. With Node's in sight, this library would take Expo's UTF-8-only TextDecoder for a whole one.
jest.mock('@exodus/bytes/encoding-browser.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-browser.js');
  globalThis.Buffer = Buffer;
  return library;
});

beforeEach(() => {
  resetPeripherals();
  resetNfc();
});
