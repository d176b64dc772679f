import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { keyboardTop, onKeyboardMove, revealFocusedField } from '#services/screenKeyboard';

const styles = StyleSheet.create({ frame: { flex: 1 } });

/**
 * Fills its parent, and keeps its content above the on-screen keyboard. React Native's KeyboardAvoidingView does
 * nothing in a browser, and misses a keyboard that was up before it.
 */
export function AboveKeyboard({ style, children }) {
  const frame = useRef(null);
  const [top, setTop] = useState(keyboardTop);
  const [bottom, setBottom] = useState(0);
  const covered = top === null ? 0 : Math.max(bottom - top, 0);

  const measure = () => frame.current?.measure((_x, _y, _width, height, _pageX, pageY) => setBottom(pageY + height));
  useEffect(() => onKeyboardMove(setTop), []);
  useEffect(() => void (top !== null && measure()), [top]);
  useEffect(() => void (covered > 0 && revealFocusedField()), [covered]);

  return (
    <View ref={frame} style={[styles.frame, style, { paddingBottom: covered }]} onLayout={() => top !== null && measure()}>
      {children}
    </View>
  );
}
