import { act, waitFor } from '@testing-library/react-native';
import { encodeCard, sizeOnTag } from '#common/cards/publicCard.js';
import { launchSignedIn, user } from './support/app.js';
import { endSession, nfc, presentTag, resetNfc, textMessage } from './support/nfcChip.js';

const CARD = encodeCard('A'.repeat(22), { name: 'Dina' });

const readerWaits = () => waitFor(() => expect(nfc.waiting).not.toBeNull());
const readerIsFree = () => waitFor(() => expect(nfc).toMatchObject({ isHeld: false, isRegistered: false }));

async function holdNear(traits) {
  await readerWaits();
  return presentTag(traits);
}

describe('the screens', () => {
  test('a card goes on a tag without its hidden fields, after a failure that names the cause, and reads back', async () => {
    const app = await launchSignedIn();
    await user.openTab('My Card');
    await user.fill({ Name: 'Дина 王 🌱', Phone: '+86 20 5550 0142' });
    await user.see('Дина 王 🌱');
    await user.tap('Write to NFC tag');
    await user.see('Hold your phone near the NFC tag.');
    await holdNear({ isWritable: false });
    await user.see(/^This tag is read-only/);
    expect(nfc.sheetError).toMatch(/read-only/);
    await user.tap('Try again');
    const tag = await holdNear();
    await user.see('Your card is on the tag.');
    await user.tap('Close');
    await user.seeBadge('Synced');
    const { cardToken } = await app.account.api.account.me();
    expect(tag.bytes).toEqual(textMessage(encodeCard(cardToken, { name: 'Дина 王 🌱' })));

    await user.openTab('Scan Card');
    await user.tap('Read NFC tag');
    await holdNear(tag);
    await user.tap('Save contact');
    await user.see('Contact saved');
    expect(app.records('contact')).toMatchObject([{ name: 'Дина 王 🌱', phones: [], source: 'scan' }]);
  });

  test('cancelling releases the reader, in the app or on the system’s sheet, and a blank tag is not a card', async () => {
    await launchSignedIn();
    await user.openTab('Scan Card');
    for (const cancel of [() => user.tap('Cancel'), () => act(async () => endSession())]) {
      await user.tap('Read NFC tag');
      await readerWaits();
      await cancel();
      await user.seeNo('Hold your phone near the NFC tag.');
      await readerIsFree();
    }
    await user.tap('Read NFC tag');
    await holdNear();
    await user.see('Not a contact card');
  });
});

describe.each(['ios', 'android'])('the service on %s', (system) => {
  let service;
  const options = () => ({ signal: new AbortController().signal, prompt: 'Hold near' });

  // The library picks its platform as it loads.
  beforeEach(() => {
    jest.resetModules();
    const reactNative = require('react-native');
    reactNative.Platform.OS = system;
    resetNfc(reactNative);
    service = require('#services/nfc.js');
  });
  afterEach(readerIsFree);

  /** Resolves with the call's result or its error, and the tag. */
  async function withTag(call, traits) {
    const ending = call.catch((error) => error);
    const tag = await holdNear(traits);
    return { tag, result: await ending };
  }

  test('writes one NDEF text record of the size that My Card shows, short or long, back to back', async () => {
    for (const text of ['x'.repeat(251), 'x'.repeat(252)]) {
      const { tag } = await withTag(service.writeTag(text, options()), { capacity: sizeOnTag(text.length) });
      expect(tag.bytes).toEqual(textMessage(text));
      expect(tag.bytes).toHaveLength(tag.capacity);
    }
  });

  test.each([
    ['too small', { capacity: 137 }, /too small\. It holds 137 bytes, and your card of 289 bytes needs 299/],
    ['read-only', { isWritable: false }, /read-only/],
    ['moved away', { movesAway: true }, /moved away/],
  ])('says when a tag is %s', async (_cause, traits, message) => {
    const { tag, result } = await withTag(service.writeTag('x'.repeat(289), options()), traits);
    expect(result.message).toMatch(message);
    expect(tag.bytes).toEqual([]);
  });

  test.each(['en', 'zh-CN'])('reads a text record marked %s', async (language) => {
    const { result } = await withTag(service.readTag(options()), { bytes: textMessage(CARD, language) });
    expect(result).toEqual([CARD]);
  });

  test('says when there is no NFC, or the build lacks its native code', async () => {
    nfc.isSupported = false;
    await expect(service.writeTag(CARD, options())).rejects.toThrow(/has no NFC/);
    nfc.isSupported = true;
    delete require('react-native').NativeModules.NfcManager;
    await expect(service.readTag(options())).rejects.toThrow(/has no NFC/);
  });

  if (system === 'android') {
    test('says when NFC is switched off', async () => {
      nfc.isEnabled = false;
      await expect(service.writeTag(CARD, options())).rejects.toThrow(/switched off/);
    });

    test('formats a blank tag, and refuses one of another kind', async () => {
      expect((await withTag(service.writeTag(CARD, options()), { tech: 'NdefFormatable' })).tag.bytes).toEqual(textMessage(CARD));
      expect((await withTag(service.writeTag(CARD, options()), { tech: null })).result.message).toMatch(/cannot hold a card/);
    });
  }
});
