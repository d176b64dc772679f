import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const exportFolder = () => new Directory(Paths.cache, 'export');

/** Removes the last export from this device. */
export function discardExport() {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}

/** Opens the share sheet. The file outlives the sheet, since on Android the chosen app may read it later. */
export async function offerExport(name, bytes) {
  discardExport();
  const folder = exportFolder();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive', dialogTitle: 'Export' });
}
