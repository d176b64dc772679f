// Status colours keep their usual hues, shifted until they read at 4.5:1 as text.
const tone = (text, fill) => ({ text, fill });

export const light = {
  primary: '#5f6087',
  onPrimary: '#ffffff',
  primaryContainer: '#e8e8f0',
  onPrimaryContainer: '#33334d',
  header: '#696a8f',
  onHeader: '#ffffff',
  selectionBar: '#4a4a6a',
  background: '#ffffff',
  surface: '#f5f5f5',
  card: '#ffffff',
  panel: '#e6e6f0',
  text: '#1a1a22',
  subtleText: '#5f5f66',
  border: '#e0e0e0',
  outline: '#85858f',
  skeleton: '#e5e5e5',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(26, 26, 34, 0.12)',
  toast: '#2e2e3c',
  onToast: '#ffffff',
  toastAction: '#cfd0f5',
  tones: {
    neutral: tone('#55555c', '#ececee'),
    primary: tone('#4a4a6a', '#e8e8f0'),
    info: tone('#0b5fa5', '#e3f2fd'),
    warning: tone('#8a4b00', '#fff1dc'),
    success: tone('#256b29', '#e5f4e6'),
    error: tone('#b8231a', '#fdeae8'),
  },
};

export const dark = {
  primary: '#b6b7e0',
  onPrimary: '#1f1f33',
  primaryContainer: '#3b3b58',
  onPrimaryContainer: '#ececfb',
  header: '#2a2a3f',
  onHeader: '#ffffff',
  selectionBar: '#4a4a6a',
  background: '#121212',
  surface: '#1e1e1e',
  card: '#2e2e2e',
  panel: '#2a2a3f',
  text: '#f5f5f7',
  subtleText: '#b0b0b0',
  border: '#444448',
  outline: '#8a8a94',
  skeleton: '#3d3d3d',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  toast: '#e8e8f0',
  onToast: '#1a1a22',
  toastAction: '#4a4a6a',
  tones: {
    neutral: tone('#cacace', '#424246'),
    primary: tone('#d2d3f5', '#3f3f60'),
    info: tone('#90caf9', '#173a56'),
    warning: tone('#ffc266', '#4d3510'),
    success: tone('#98d99b', '#1f4222'),
    error: tone('#ffa39c', '#54201c'),
  },
};

/** A QR code scans only as dark on light, in either mode. */
export const qr = { ink: '#000000', paper: '#ffffff' };
