import { useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { Button } from '#components/Button.js';
import { EmptyState } from '#components/EmptyState.js';
import { Notice } from '#components/Notice.js';
import { openCameraSettings } from '#services/camera';
import { onForeground } from '#services/connectivity.js';

/** Shows its children once the camera is allowed. It asks once by itself, when it `mayAsk`, and then explains. */
export function CameraGate({ mayAsk, children }) {
  const [permission, ask, check] = useCameraPermissions();
  const [directions, setDirections] = useState(null);
  const hasAsked = useRef(false);
  const isGranted = permission?.granted;

  useEffect(() => {
    if (!mayAsk || permission?.status !== 'undetermined' || hasAsked.current) return;
    hasAsked.current = true;
    ask();
  }, [ask, mayAsk, permission]);

  // The user may be coming back from the settings.
  useEffect(() => (isGranted ? undefined : onForeground(check)), [check, isGranted]);

  if (!permission) return null;
  if (isGranted) return children;
  return (
    <EmptyState
      icon="camera-off-outline"
      title="Camera permission needed"
      hint="The camera is used only to read the QR code on a contact card. No picture is kept or sent."
    >
      <Button label="Open settings" onPress={async () => setDirections(await openCameraSettings())} />
      {directions && <Notice message={directions} />}
      {permission.canAskAgain && <Button mode="text" label="Allow camera" onPress={() => ask()} />}
    </EmptyState>
  );
}
