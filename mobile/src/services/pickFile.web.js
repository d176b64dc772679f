import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile(checkSize) {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.length) return null;
  const [{ name, uri, file }] = assets;
  URL.revokeObjectURL(uri);
  checkSize(file.size);
  return { name, bytes: new Uint8Array(await file.arrayBuffer()) };
}
