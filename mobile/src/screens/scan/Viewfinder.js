import { CameraView } from 'expo-camera';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '#components/Button.js';
import { EmptyState } from '#components/EmptyState.js';
import { prepareQrDecoder } from '#services/camera';
import { makeStyles } from '#theme/index.js';

const QR_ONLY = { barcodeTypes: ['qr'] };

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  window: {
    flexGrow: 1,
    minHeight: size.qrCode,
    maxHeight: size.dialog,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.qr.ink,
  },
  finder: {
    width: size.qrCode - space.xl,
    aspectRatio: 1,
    borderRadius: radius.panel,
    borderWidth: space.xs,
    borderColor: colors.qr.paper,
    boxShadow: `0 0 0 ${size.content}px ${colors.scrim}`,
  },
}));

/** The camera with its finder. `onCode` hears the text of a QR code, again and again for as long as it is in view. */
export function Viewfinder({ isActive, onCode }) {
  const styles = useStyles();
  const [phase, setPhase] = useState('preparing');
  useEffect(() => {
    if (phase !== 'preparing') return;
    prepareQrDecoder().then(
      () => setPhase('ready'),
      () => setPhase('failed'),
    );
  }, [phase]);

  // In a browser, a camera that is unmounted while it starts stays on for good. So it is kept until it has started.
  const [camera, setCamera] = useState('off');
  const isWanted = isActive && phase === 'ready';
  if (isWanted && camera === 'off') setCamera('starting');
  if (!isWanted && camera === 'on') setCamera('off');

  function fail() {
    setPhase('failed');
    setCamera('off');
  }

  // In a browser the scanning loop keeps the first callback that it was given.
  const listener = useRef(onCode);
  useLayoutEffect(() => {
    listener.current = isActive ? onCode : null;
  });

  if (phase === 'failed') {
    return (
      <EmptyState icon="camera-off-outline" title="The scanner did not start" hint="Another app may be using the camera.">
        <Button label="Try again" onPress={() => setPhase('preparing')} />
      </EmptyState>
    );
  }
  return (
    <View accessible role="img" aria-label="Camera with QR finder" style={styles.window}>
      {camera !== 'off' && (
        <CameraView
          facing="back"
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => listener.current?.(data)}
          onCameraReady={() => setCamera('on')}
          onMountError={fail}
        />
      )}
      <View style={styles.finder} />
    </View>
  );
}
