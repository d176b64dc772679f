// Opens an export with another ZIP library than the one that made it.
import { unzipSync } from 'fflate';
import Papa from 'papaparse';

/** Gives each file's text by name, and the `rows` of contacts.csv by column. */
export function openArchive(bytes) {
  const entries = Object.entries(unzipSync(new Uint8Array(bytes)));
  const files = Object.fromEntries(entries.map(([name, content]) => [name, Buffer.from(content).toString()]));
  return { files, rows: Papa.parse(files['contacts.csv'], { header: true, delimiter: ',' }).data };
}
