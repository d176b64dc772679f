import { useWindowDimensions, View } from 'react-native';
import { makeStyles, useTheme } from '#theme/index.js';

const useStyles = makeStyles(({ radius }) => ({ frame: { alignSelf: 'center', borderRadius: radius.card, overflow: 'hidden' } }));

export function CardCode({ payload }) {
  const styles = useStyles();
  const { colors, size, space } = useTheme();
  const room = useWindowDimensions().width - 4 * space.lg;
  // Required here, so that the QR and SVG libraries cost nothing at start-up.
  const { default: QRCode } = require('react-native-qrcode-svg');
  return (
    <View accessible role="img" aria-label="QR code of your card" style={styles.frame}>
      {/* A screen is never torn or smudged, so larger squares help more than more error correction. */}
      <QRCode
        value={payload}
        ecl="L"
        size={Math.min(size.qrCode, room)}
        quietZone={size.qrMargin}
        color={colors.qr.ink}
        backgroundColor={colors.qr.paper}
      />
    </View>
  );
}
