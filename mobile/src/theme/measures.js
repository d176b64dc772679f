import { Platform } from 'react-native';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 };
export const radius = { control: 8, card: 12, panel: 20, pill: 999 };

export const size = {
  touch: 48,
  field: 50,
  header: 56,
  tabBar: 60,
  floatingButton: 56,
  line: 1,
  focusLine: 2,
  icon: 24,
  smallIcon: 16,
  heroIcon: 64,
  logo: 88,
  notesBox: 96,
  halfField: 130,
  qrCode: 280,
  qrMargin: 32,
  dialog: 480,
  content: 760,
  laptop: 1000,
  pane: 440,
};

export const opacity = { disabled: 0.5, pressed: 0.7 };

export const type = {
  brand: { fontSize: 26, lineHeight: 34, letterSpacing: 2, fontFamily: Platform.select({ ios: 'Georgia', default: 'serif' }) },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  input: { fontSize: 16 },
  body: { fontSize: 14, lineHeight: 20 },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
};

/** Paper asks for Roboto in a browser. This is the stack that react-native-web gives all other text. */
export const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});
