// Writing and reading one NDEF text record. Each call takes an AbortSignal, and rejects with a message that is fit to show.
import { Mutex } from 'async-mutex';
import { Platform, TurboModuleRegistry } from 'react-native';

const FAILURES = {
  missing: 'This device has no NFC that the app can use. Use the QR code instead.',
  off: 'NFC is switched off. Switch it on in your phone’s settings, then try again.',
  readOnly: 'This tag is read-only. Use another tag.',
  unfit: 'This tag moved away too soon, or is of a kind that cannot hold a card.',
  moved: 'The tag moved away too soon. Hold it still against the phone and try again.',
  timeout: 'No tag was found. Hold it against the top of the phone and try again.',
  other: 'NFC did not work this time. Try again.',
  cancelled: 'Cancelled.',
};

class TagFailure extends Error {
  constructor(code, message = FAILURES[code]) {
    super(message);
    this.code = code;
  }
}

const LIBRARY_ERRORS = {
  UserCancel: 'cancelled',
  Timeout: 'timeout',
  RadioDisabled: 'off',
  TagNotWritable: 'readOnly',
  TagConnectionLost: 'moved',
  TagNotConnected: 'moved',
  TagResponseError: 'moved',
  TagUpdateFailure: 'moved',
  RetryExceeded: 'moved',
};

function toFailure(error, { NfcError }) {
  if (error instanceof TagFailure) return error;
  const name = Object.keys(LIBRARY_ERRORS).find((known) => error instanceof NfcError[known]);
  // Android reports only the text of its own exception.
  return new TagFailure(LIBRARY_ERRORS[name] ?? (/TagLost|IOException|out of date/.test(error.message) ? 'moved' : 'other'));
}

function loadLibrary() {
  // Without its native half, as in Expo Go, the library throws as it loads, and Metro takes that for a crash.
  if (!TurboModuleRegistry.get('NfcManager')) throw new TagFailure('missing');
  return require('react-native-nfc-manager');
}

async function waitForTag({ default: nfc, NfcTech }, { signal, prompt }) {
  if (!(await nfc.isSupported())) throw new TagFailure('missing');
  if (!(await nfc.isEnabled())) throw new TagFailure('off');
  await nfc.start();
  if (signal.aborted) throw new TagFailure('cancelled');
  const cancelled = new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new TagFailure('cancelled'))),
  );
  const request = nfc.requestTechnology([NfcTech.Ndef, NfcTech.NdefFormatable], { alertMessage: prompt });
  const tech = await Promise.race([request, cancelled]);
  if (!tech) throw new TagFailure('unfit');
  return { isFormatted: tech === NfcTech.Ndef };
}

async function releaseReader(nfc, failure) {
  // iOS closes its sheet with a tick unless it is told of the failure.
  if (Platform.OS === 'ios' && failure && failure.code !== 'cancelled')
    await nfc.invalidateSessionWithErrorIOS(failure.message).catch(() => {});
  await nfc.cancelTechnologyRequest();
}

// Android lets go of the reader a second after it is asked to, which would end a request made meanwhile.
const reader = new Mutex();

async function withTag(options, work) {
  const library = loadLibrary();
  const endTurn = await reader.acquire();
  let failure = null;
  try {
    return await work(library, await waitForTag(library, options));
  } catch (error) {
    failure = toFailure(error, library);
    throw failure;
  } finally {
    releaseReader(library.default, failure).finally(endTurn);
  }
}

export const writeTag = (text, options) =>
  withTag(options, async ({ default: nfc, Ndef, NdefStatus }, { isFormatted }) => {
    const bytes = Ndef.encodeMessage([Ndef.textRecord(text, 'en')]);
    if (!isFormatted) {
      // A blank tag does not tell its size.
      return nfc.ndefFormatableHandlerAndroid.formatNdef(bytes).catch(() => {
        throw new TagFailure('blank', `This blank tag holds less than ${bytes.length} bytes, or moved away too soon.`);
      });
    }
    const { status, capacity } = await nfc.ndefHandler.getNdefStatus();
    if (status === NdefStatus.NotSupported) throw new TagFailure('unfit');
    if (status === NdefStatus.ReadOnly) throw new TagFailure('readOnly');
    if (capacity < bytes.length) {
      const sizes = `It holds ${capacity} bytes, and your card of ${text.length} bytes needs ${bytes.length}.`;
      throw new TagFailure('tooSmall', `This tag is too small. ${sizes} Switch off a field or use a larger tag.`);
    }
    return nfc.ndefHandler.writeNdefMessage(bytes);
  });

/** Resolves with the text of each text record on the tag. */
export const readTag = (options) =>
  withTag(options, async ({ default: nfc, Ndef, NfcError }, { isFormatted }) => {
    if (!isFormatted) return [];
    const tag = await nfc.ndefHandler.getNdefMessage().catch((error) => {
      if (!(error instanceof NfcError.ZeroLengthMessage)) throw error;
    });
    return (tag?.ndefMessage ?? [])
      .filter((record) => Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT))
      .map(({ payload }) => Ndef.text.decodePayload(payload));
  });
