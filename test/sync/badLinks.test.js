import assert from 'node:assert/strict';
import { it } from 'node:test';
import { cuttingLink } from './simulation/network.js';
import { foreignPage, story } from './support/story.js';

const MINUTE = 60_000;
// 30 kbit/s. These contacts shrink about tenfold on the wire: 1,000 weigh some 45 kB.
const CRAWL = { roundTripMs: 3000, bytesPerSecond: 3750, weigh: (text) => text.length / 10 };

/** Starts the device on a link, and gives the time until `isDone`. */
async function timeUntil(isDone, device, time, shape) {
  const start = time.now();
  device.link = cuttingLink(time, shape);
  device.engine.start();
  while (!isDone() && time.now() - start < 30 * MINUTE) await time.advance(1000);
  assert.ok(isDone(), 'It never got through');
  return time.now() - start;
}

for (const phase of [0, 3500, 7000]) {
  it(
    `sends 1,000 changes within 2 minutes, when connections are reset every 10 s, first after ${10_000 - phase} ms`,
    story(async ({ phone, time, onServer }) => {
      await phone.addContacts(1000);
      await time.advance(phase);
      const ms = await timeUntil(() => !phone.pending().length, phone, time, { ...CRAWL, everyMs: 10_000 });
      assert.ok(ms <= 2 * MINUTE, `${ms} ms`);
      assert.equal((await onServer()).contact.length, 1000);
    }),
  );
}

it(
  'takes less than twice as long for a first sync, when connections are reset every 45 s',
  story(async ({ phone, laptop, addDevice, time }) => {
    await phone.addContacts(1000, { notes: 'x'.repeat(8000) });
    await phone.sync();
    const download = (device, shape) => timeUntil(() => device.account.seen === phone.account.seen, device, time, shape);
    const steady = await download(laptop, CRAWL);
    const cut = await download(await addDevice(), { ...CRAWL, everyMs: 45_000 });
    assert.ok(cut < 2 * steady, `${cut} ms against ${steady} ms`);
  }),
);

it(
  'gets through, both ways, on a link that is cut after little more than one record',
  story(async ({ phone, laptop, time }) => {
    const shape = { roundTripMs: 400, bytesPerSecond: 50_000, afterBytes: 900 };
    await phone.addContacts(20);
    await timeUntil(() => !phone.pending().length, phone, time, shape);
    await timeUntil(() => laptop.count('contact') === 20, laptop, time, shape);
  }),
);

it(
  'grows its batches back once the link is good',
  story(async ({ phone, backend, time }) => {
    await phone.addContacts(3000);
    backend.failNext('unreachable', 5);
    await timeUntil(() => !phone.pending().length, phone, time, { roundTripMs: 400, bytesPerSecond: Infinity });
    const sizes = phone.requests.slice(5).map(({ changes }) => changes.length);
    assert.ok(sizes[0] <= 2 && Math.max(...sizes) === 1000 && sizes.length < 15, `${sizes}`);
  }),
);

it(
  'starts the backoff afresh after each stored page',
  story(async ({ phone, laptop, backend, time }) => {
    await laptop.addContacts(200, { notes: 'x'.repeat(20_000) });
    await laptop.sync();
    await phone.add('contact', { name: 'Inês' });
    backend.failNext('unreachable', 3);
    phone.link = (config, send) => (phone.requests.length > 5 ? foreignPage(502)(config) : send(config));
    await phone.engine.start();
    await time.advance(35_000);
    assert.deepEqual([phone.status.failures, phone.status.nextTryAt - time.now()], [1, 5000]);
  }),
);

it(
  'knows that a download is unfinished, also after a restart',
  story(async ({ phone, laptop }) => {
    async function isDownloadedAtLaunch() {
      await phone.launch();
      const heard = [];
      phone.account.subscribe((event) => 'isDownloaded' in event && heard.push(event.isDownloaded));
      await phone.account.loadChanges();
      return heard;
    }
    await laptop.addContacts(60, { notes: 'x'.repeat(20_000) });
    await laptop.sync();
    phone.link = (config, send) => (phone.requests.length > 1 ? foreignPage(502)(config) : send(config));
    await phone.engine.syncNow();
    const heard = await isDownloadedAtLaunch();
    assert.deepEqual([heard, phone.count('contact') > 0], [[false], true]);
    phone.link = null;
    await phone.sync();
    assert.deepEqual([heard, await isDownloadedAtLaunch()], [[false, true], [true]]);
  }),
);
