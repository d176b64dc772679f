import { openSettings } from 'expo-linking';

/** A phone decodes QR codes by itself. */
export const prepareQrDecoder = async () => {};

/** Opens the place where the camera is allowed. Resolves with directions instead if it cannot. */
export const openCameraSettings = () =>
  openSettings().then(
    () => null,
    () => 'Open your phone’s settings, find this app, and allow the camera.',
  );
