import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/**
 * Lets the user choose any file, since phones disagree on the types of CSV and vCard. Resolves with `{ name, bytes }`, or
 * with null if they chose none. `checkSize` may throw before the file is read.
 */
export async function pickFile(checkSize) {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets?.length) return null;
  const copy = new File(assets[0].uri);
  try {
    checkSize(copy.size);
    return { name: assets[0].name, bytes: await copy.bytes() };
  } finally {
    copy.delete();
  }
}
