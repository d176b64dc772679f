import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { wasKeyLast } from '#services/keyboard';

export const DOUBLE_TAP_MS = 350;

/** Covers its parent for a moment after it mounts, so that the second half of a double tap hits nothing that has just appeared. */
export function TapShield() {
  const [isUp, setUp] = useState(() => !wasKeyLast());
  useEffect(() => {
    const timer = setTimeout(setUp, DOUBLE_TAP_MS, false);
    return () => clearTimeout(timer);
  }, []);
  return isUp && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />;
}
