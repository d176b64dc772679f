// A picture for Chromium's fake camera, which plays a video file: here, one greyscale frame.
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { PHONE } from './harness.js';

const [WIDTH, HEIGHT, CODE_SIDE] = [640, 480, 360];
const GREY = 128;

/** A QR code of any text, as the bytes of a PNG. */
export async function drawCode(text) {
  // Given its WebAssembly, it does not fetch it.
  const wasmBinary = await readFile(createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
  const { image } = await writeBarcode(text, { format: 'QRCode', scale: 8 });
  return Buffer.from(await image.arrayBuffer());
}

async function brightnessInPage({ png, width, height, side }) {
  const canvas = new OffscreenCanvas(width, height).getContext('2d');
  const picture = await createImageBitmap(new Blob([new Uint8Array(png)]));
  canvas.drawImage(picture, (width - side) / 2, (height - side) / 2, side, side);
  const { data } = canvas.getImageData(0, 0, width, height);
  return data.filter((_value, index) => index % 4 === 1).join();
}

/** Options for a phone whose camera sees `png` on a dark ground. Any open `page` serves to decode the picture. */
export async function phoneLookingAt(test, page, png) {
  const brightness = await page.evaluate(brightnessInPage, { png: [...png], width: WIDTH, height: HEIGHT, side: CODE_SIDE });
  const folder = await mkdtemp(join(tmpdir(), 'trade-show-camera-'));
  test.after(() => rm(folder, { recursive: true, force: true }));
  const file = join(folder, 'view.y4m');
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  await writeFile(file, [header, Buffer.from(brightness.split(',')), Buffer.alloc((WIDTH * HEIGHT) / 2, GREY)]);
  return {
    ...PHONE,
    permissions: ['camera'],
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
  };
}
