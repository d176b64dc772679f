async function refuse() {
  throw Object.assign(new Error('NFC tags need the phone app. In a browser, use the QR code instead.'), { code: 'missing' });
}

export const writeTag = refuse;
export const readTag = refuse;
