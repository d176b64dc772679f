import { Asset } from 'expo-asset';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';

async function loadDecoder() {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  // Left alone, it would fetch its WebAssembly from a CDN.
  const overrides = { locateFile: () => Asset.fromModule(decoderFile).uri };
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    purgeZXingModule();
    throw error;
  }
}

let loading = null;

/** Loads the decoder that expo-camera uses, once, from the app's own files. */
export const prepareQrDecoder = () =>
  (loading ??= loadDecoder().catch((error) => {
    loading = null;
    throw error;
  }));

/** A page cannot open the browser's settings, so this resolves with directions. */
export const openCameraSettings = async () =>
  'A browser does not let the app open its settings. Press the icon beside the address, allow the camera for this site, then press “Allow camera” here. If it is allowed already, check that a camera is connected.';
