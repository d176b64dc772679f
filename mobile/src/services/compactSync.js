// The axios options that make a sync call in the compact encoding.
import { strFromU8 } from 'fflate';
import { ANSWER_TYPE, decodeAnswer, encodePush, PUSH_TYPE } from '#common/wire/index.js';

function writeBody(push, headers) {
  if (!push) return undefined;
  headers.setContentType(PUSH_TYPE);
  return encodePush(push).buffer;
}

/** Errors come as JSON. What cannot be read, such as a Wi-Fi login page, is no body at all. */
function readBody(data, headers) {
  try {
    const bytes = new Uint8Array(data);
    return headers.getContentType()?.startsWith(ANSWER_TYPE) ? decodeAnswer(bytes) : JSON.parse(strFromU8(bytes));
  } catch {
    return null;
  }
}

export const COMPACT_SYNC = {
  headers: { Accept: ANSWER_TYPE },
  responseType: 'arraybuffer',
  transformRequest: writeBody,
  transformResponse: readBody,
};
