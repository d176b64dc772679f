// Stand-ins for the camera, the file system and the share sheet, and a fresh NFC chip for each test.
import { resetNfc } from './nfcChip.js';
import { resetPeripherals } from './peripherals.js';

jest.mock('expo-camera', () => require('./peripherals.js').cameraModule);
jest.mock('expo-file-system', () => require('./peripherals.js').fileSystemModule);
jest.mock('expo-sharing', () => require('./peripherals.js').sharingModule);

beforeEach(() => {
  resetPeripherals();
  resetNfc();
});
