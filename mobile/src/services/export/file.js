import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { describeFile } from './fileTypes.js';

const exportFolder = () => new Directory(Paths.cache, 'export');

/** Removes the last export from this device. */
export function discardExport() {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}

/**
 * Opens the share sheet with `content`, which is text or bytes, as the file `title.ending`.
 * The file outlives the sheet, since on Android the chosen app may read it later.
 */
export async function offerFile(title, ending, content) {
  const { name, ...type } = describeFile(title, ending);
  discardExport();
  const folder = exportFolder();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(content);
  await shareAsync(file.uri, { ...type, dialogTitle: name });
}
