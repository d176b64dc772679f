// A contact as vCard 3.0, the version that phones and Outlook all read.
const escaped = (text) => text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');

// A line may hold 75 bytes, and a character takes up to four.
const PIECES = /[\0-\x7f]{19,74}|[^]{1,18}/gu;
const folded = (line) => (new TextEncoder().encode(line).length > 75 ? line.match(PIECES).join('\r\n ') : line);

/** Only what a business card would show. Notes, tags and the follow-up are the user's own business. */
export function vcardText({ name, company, role, emails, phones, handle }, website) {
  const words = name.split(' ');
  const optional = [
    ['ORG', company],
    ['TITLE', role],
    ...emails.map((email) => ['EMAIL;TYPE=INTERNET', email]),
    ...phones.map((phone) => ['TEL', phone]),
    ['URL', website],
    ['NOTE', handle && `Messaging handle: ${handle}`],
  ];
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${escaped(words.at(-1))};${escaped(words.slice(0, -1).join(' '))};;;`,
    `FN:${escaped(name)}`,
    ...optional.flatMap(([property, value]) => (value ? `${property}:${escaped(value)}` : [])),
    'END:VCARD',
  ];
  return lines.map((line) => `${folded(line)}\r\n`).join('');
}
