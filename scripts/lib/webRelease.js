// Turns Expo's export into what the server hands out: a service worker that holds every file, and each file precompressed.
import { createHash } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { API_PATH, HASHED_NAME } from '../../server/middleware/webApp.js';
import { filesAt } from './tools.js';

const LARGEST_FILE_BYTES = 20_000_000;
const COMPRESSED_ALREADY = /\.png$/;

export async function writeServiceWorker(folder) {
  // A download that meets another version's file, as during an upgrade, fails whole and is tried again later.
  const withIntegrity = (entry) => {
    const hash = createHash('sha256').update(readFileSync(join(folder, entry.url)));
    return { ...entry, integrity: `sha256-${hash.digest('base64')}` };
  };
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    dontCacheBustURLsMatching: HASHED_NAME,
    manifestTransforms: [(entries) => ({ manifest: entries.map(withIntegrity) })],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_PATH],
    // So that the very first visit can lose its network too.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}

async function precompress(file) {
  const content = readFileSync(file);
  writeFileSync(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(content));
}

export async function finishWebRelease(folder) {
  // This one is for Expo's update service.
  rmSync(join(folder, 'metadata.json'));
  await writeServiceWorker(folder);
  const files = filesAt(folder).filter((file) => !COMPRESSED_ALREADY.test(file));
  await Promise.all(files.map(precompress));
}
