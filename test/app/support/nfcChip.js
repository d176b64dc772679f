// The native half of react-native-nfc-manager, with the callbacks and error texts of its Java and Swift code.
// The library's own JavaScript runs on top of it.
export const nfc = {};

const isIos = () => nfc.system === 'ios';
const tagLost = () => (isIos() ? 'NFCError:100' : 'android.nfc.TagLostException');
const ascii = (text) => [...Buffer.from(text)];

/** The bytes of an NDEF message that holds one text record, by the NFC Forum's layout. */
export function textMessage(text, language = 'en') {
  const body = [language.length, ...ascii(language), ...ascii(text)];
  const head = body.length < 255 ? [0xd1, 1, body.length] : [0xc1, 1, 0, 0, body.length >> 8, body.length & 0xff];
  return [...head, ...ascii('T'), ...body];
}

function recordsOf(bytes) {
  if (!bytes.length) return [];
  const typeAt = bytes[0] & 0x10 ? 3 : 6;
  return [{ tnf: bytes[0] & 7, type: bytes.slice(typeAt, typeAt + bytes[1]), id: [], payload: bytes.slice(typeAt + bytes[1]) }];
}

/** Holds a tag to the phone, which must be waiting for one, and gives that tag. `tech` is null if Android cannot connect. */
export function presentTag(traits) {
  const { waiting } = nfc;
  const tag = { bytes: [], capacity: 868, isWritable: true, movesAway: false, tech: 'Ndef', ...traits };
  Object.assign(nfc, { tag, waiting: null });
  waiting(null, tag.tech);
  return tag;
}

/** Ends the reader's session, as the app or the system does. */
export function endSession(error = isIos() ? 'NFCError:200' : 'cancelled') {
  const { waiting } = nfc;
  Object.assign(nfc, { isHeld: false, waiting: null, tag: null });
  waiting?.(error);
}

function write(bytes, _options, done) {
  const { tag } = nfc;
  if (tag.movesAway) return done(tagLost());
  if (!tag.isWritable) return done(isIos() ? 'NFCError:400' : 'java.io.IOException');
  if (bytes.length > tag.capacity) return done(isIos() ? 'NFCError:402' : 'java.io.IOException');
  tag.bytes = bytes;
  return done();
}

const nativeModule = {
  addListener() {},
  removeListeners() {},
  start: (done) => done(nfc.isSupported ? null : 'no nfc support'),
  isSupported: (_tech, done) => done(null, nfc.isSupported),
  isEnabled: (done) => done(null, nfc.isEnabled),
  hasTagEventRegistration: (done) => done(null, nfc.isRegistered),
  registerTagEvent: (_options, done) => done(void (nfc.isRegistered = true)),
  unregisterTagEvent(done) {
    nfc.isRegistered = false;
    endSession();
    done();
  },
  requestTechnology(_techs, _options, done) {
    if (nfc.isHeld) return done(isIos() ? 'Duplicated registration' : 'You can only issue one request at a time');
    return Object.assign(nfc, { isHeld: true, waiting: done });
  },
  cancelTechnologyRequest(done) {
    if (isIos() && !nfc.isHeld) return done('Not even registered');
    endSession();
    return done();
  },
  invalidateSessionWithError(message, done) {
    if (!nfc.isHeld) return done('No active session');
    nfc.sheetError = message;
    endSession();
    return done();
  },
  queryNdefStatus(done) {
    const { capacity, isWritable } = nfc.tag;
    done(null, isIos() ? { status: isWritable ? 2 : 3, capacity } : { isWritable, maxSize: capacity });
  },
  getNdefMessage(done) {
    const { bytes, movesAway } = nfc.tag;
    if (movesAway) return done(tagLost());
    return isIos() && !bytes.length ? done('NFCError:403') : done(null, { ndefMessage: recordsOf(bytes) });
  },
  writeNdefMessage: (...call) => (nfc.tag.tech === 'Ndef' ? write(...call) : call.at(-1)('java.lang.ClassCastException')),
  formatNdef: write,
};

export function resetNfc({ NativeModules, Platform } = require('react-native')) {
  NativeModules.NfcManager = nativeModule;
  const idle = { isHeld: false, isRegistered: false, waiting: null, tag: null, sheetError: null };
  Object.assign(nfc, { system: Platform.OS, isSupported: true, isEnabled: true, ...idle });
}
