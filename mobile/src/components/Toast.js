import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { onShortcut, onTyping } from '#services/keyboard';
import { undoLast } from '#store/commands/save.js';
import { dismissToast } from '#store/session/feedback.js';
import { makeStyles, useTheme } from '#theme/index.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { openDialogs, useOpenDialogs } from './openDialogs.js';
import { Row } from './Row.js';
import { TapShield } from './TapShield.js';
import { Text } from './Text.js';

const PASSING_MS = 3000;
export const OFFER_MS = 10_000;

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  anchor: { position: 'absolute', left: space.sm, right: space.sm, pointerEvents: 'box-none' },
  // Under the thumb, but clear of the tab bar and of the floating button or Save bar above it.
  low: { bottom: size.tabBar + size.floatingButton + space.xl },
  // Screens that offer a follow-up have neither, and there it would cover the buttons of the card in the middle.
  lowest: { bottom: size.tabBar + space.sm },
  // Over the header, where it hides no field.
  high: { top: space.xs },
  toast: {
    alignSelf: 'center',
    justifyContent: 'flex-end',
    gap: 0,
    maxWidth: '100%',
    minHeight: size.touch,
    borderRadius: radius.control,
    backgroundColor: colors.toast,
    boxShadow: `0 3px 8px ${colors.shadow}`,
  },
  passing: { pointerEvents: 'none' },
  words: { flexGrow: 1, flexShrink: 1, maxWidth: size.dialog, paddingHorizontal: space.md, paddingVertical: space.sm },
  message: { flexShrink: 1, color: colors.onToast },
  buttons: { gap: 0, flexShrink: 1, justifyContent: 'flex-end', paddingRight: space.xs },
  buttonLabel: { marginHorizontal: space.sm },
}));

function useUndoKey() {
  const dispatch = useDispatch();
  useEffect(
    () =>
      onShortcut((name, { isTyping, isRepeat }) => {
        const isUndo = name === 'Ctrl+z' && !isTyping && !openDialogs().ownerId;
        if (isUndo && !isRepeat) dispatch(undoLast());
        return isUndo;
      }),
    [dispatch],
  );
}

function Message({ toast: { message, offers, canUndo, isError } }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const dispatch = useDispatch();
  const buttons = [
    ...offers,
    canUndo && { label: 'Undo', onPress: () => dispatch(undoLast()) },
    isError && { label: 'Dismiss', onPress: () => dispatch(dismissToast()) },
  ].filter(Boolean);
  const isPassing = buttons.length === 0;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const dismiss = () => dispatch(dismissToast());
    // The keyboard would hide it.
    if (isError) return void Keyboard.dismiss();
    const timer = setTimeout(dismiss, isPassing ? PASSING_MS : OFFER_MS);
    const stopListening = isPassing ? null : onTyping(dismiss);
    return () => {
      clearTimeout(timer);
      stopListening?.();
    };
  }, [dispatch, isError, isPassing, message]);

  const low = offers.some(({ opensDialog }) => opensDialog) ? styles.lowest : styles.low;
  const margins = { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right };
  return (
    <View style={[styles.anchor, isPassing ? styles.high : low, margins]}>
      <Row wraps style={[styles.toast, isPassing && styles.passing]}>
        <Row style={styles.words}>
          <Icon name={isError ? 'alert-circle' : 'check-circle'} color={colors.toastAction} />
          <Text style={styles.message}>{message}</Text>
        </Row>
        {!isPassing && (
          <Row wraps style={styles.buttons}>
            {buttons.map(({ label, onPress }) => (
              <Button
                key={label}
                mode="text"
                label={label}
                textColor={colors.toastAction}
                labelStyle={styles.buttonLabel}
                onPress={onPress}
              />
            ))}
            <TapShield />
          </Row>
        )}
      </Row>
    </View>
  );
}

/** What lies over every screen: the toast, and for a moment after a dialog has closed, a shield against a second tap. */
export function Toast() {
  const toast = useSelector((state) => state.toast);
  const closedAt = useOpenDialogs((dialogs) => dialogs.closedAt);
  useUndoKey();
  return (
    <>
      <View role="status" style={useStyles().layer}>
        {toast && <Message key={toast.id} toast={toast} />}
      </View>
      {closedAt > 0 && <TapShield key={closedAt} />}
    </>
  );
}
