// The kinds of file that the app hands out, by ending. Android and browsers go by `mimeType`, iOS by `UTI`.
const FILE_TYPES = {
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  vcf: { mimeType: 'text/vcard', UTI: 'public.vcard' },
  ics: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
};
const LONGEST_TITLE = 60;

/** The type and name of a file. Its title may be a user's text, which must not become a path. */
export function describeFile(title, ending) {
  const words = title.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ').trim();
  return { ...FILE_TYPES[ending], name: `${[...words].slice(0, LONGEST_TITLE).join('') || 'export'}.${ending}` };
}
