import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { undoLast } from '#store/commands/save.js';
import { dismissToast } from '#store/session/feedback.js';
import { makeStyles, useTheme } from '#theme/index.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

const PASSING_MS = 3000;
const UNDO_MS = 10_000;

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  // Clear of the tab bar, and of the floating button or Save bar above it.
  anchor: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: size.tabBar + size.floatingButton + space.xl,
    pointerEvents: 'box-none',
  },
  toast: {
    alignSelf: 'center',
    maxWidth: size.dialog,
    minHeight: size.touch,
    paddingLeft: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.toast,
    boxShadow: `0 3px 8px ${colors.shadow}`,
  },
  passing: { pointerEvents: 'none', paddingRight: space.lg },
  message: { flexShrink: 1, color: colors.onToast, paddingVertical: space.sm },
}));

export function Toast() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const dispatch = useDispatch();
  const toast = useSelector((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    // The keyboard would hide it.
    if (toast.isError) return void Keyboard.dismiss();
    const timer = setTimeout(() => dispatch(dismissToast()), toast.undo ? UNDO_MS : PASSING_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  const action = { mode: 'text', textColor: colors.toastAction };
  return (
    <View role="status" style={[styles.anchor, { marginBottom: bottom }]}>
      {toast && (
        <Row style={[styles.toast, !toast.isError && !toast.undo && styles.passing]}>
          <Icon name={toast.isError ? 'alert-circle' : 'check-circle'} color={colors.toastAction} />
          <Text style={styles.message}>{toast.message}</Text>
          {toast.offer && <Button {...action} {...toast.offer} />}
          {toast.undo && <Button {...action} label="Undo" onPress={() => dispatch(undoLast())} />}
          {toast.isError && <Button {...action} label="Dismiss" onPress={() => dispatch(dismissToast())} />}
        </Row>
      )}
    </View>
  );
}
