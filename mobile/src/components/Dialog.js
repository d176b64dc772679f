import { useEffect, useId, useLayoutEffect, useState } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { wasComposing } from '#services/keyboard';
import { makeStyles } from '#theme/index.js';
import { AboveKeyboard } from './AboveKeyboard.js';
import { Button } from './Button.js';
import { hideDialog, openDialogs, showDialog, useOpenDialogs } from './openDialogs.js';
import { Row } from './Row.js';
import { TapShield } from './TapShield.js';
import { Text } from './Text.js';

const ORIENTATIONS = ['portrait', 'landscape'];

// iOS refuses to present a Modal while the last one is leaving.
const HANDOVER_MS = Platform.OS === 'ios' ? 100 : 0;

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  // A phone would forget how far a view without a display was scrolled.
  covered: Platform.select({ web: { display: 'none' }, default: { opacity: 0 } }),
  frame: { flex: 1, justifyContent: 'center', alignItems: 'center', margin: space.lg, pointerEvents: 'box-none' },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    maxHeight: '100%',
    borderRadius: radius.panel,
    backgroundColor: colors.card,
    paddingVertical: space.lg,
  },
  tall: { flex: 1, maxHeight: size.content },
  title: { paddingHorizontal: space.lg, marginBottom: space.sm },
  body: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.md },
  actions: { justifyContent: 'flex-end', paddingHorizontal: space.lg, paddingTop: space.sm },
}));

function Panel({ title, onDismiss, dismissLabel = 'Cancel', actions, notice, holdsList = false, isCovered, children }) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View aria-hidden={isCovered} style={[StyleSheet.absoluteFill, isCovered && styles.covered]}>
      <AboveKeyboard style={styles.scrim}>
        <View aria-hidden style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onDismiss} />
        <View style={[styles.frame, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
          <View style={[styles.dialog, holdsList && styles.tall]}>
            <Text variant="heading" role="heading" aria-level={2} numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            {holdsList ? (
              children
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                {children}
              </ScrollView>
            )}
            {notice ? <View style={styles.body}>{notice}</View> : null}
            <Row wraps style={styles.actions}>
              <Button mode="text" label={dismissLabel} onPress={onDismiss} />
              {actions}
            </Row>
          </View>
        </View>
      </AboveKeyboard>
    </View>
  );
}

function DialogWindow({ own }) {
  const above = useOpenDialogs((dialogs) => dialogs.above);
  const [isClear, setClear] = useState(() => Math.abs(Date.now() - openDialogs().closedAt) >= HANDOVER_MS);
  useEffect(() => {
    const timer = isClear ? undefined : setTimeout(setClear, HANDOVER_MS, true);
    return () => clearTimeout(timer);
  }, [isClear]);

  const top = above.at(-1)?.props ?? own;
  return (
    isClear && (
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={ORIENTATIONS}
        aria-label={top.title}
        onRequestClose={() => wasComposing() || top.onDismiss()}
      >
        <Panel {...own} isCovered={top !== own} />
        {above.map(({ id, props }) => (
          <Panel key={id} {...props} isCovered={top !== props} />
        ))}
        <TapShield key={above.length} />
      </Modal>
    )
  );
}

/**
 * Shown for as long as it is mounted, over any dialog that is already open. Back, Escape and a tap outside call `onDismiss`.
 * Its body scrolls, unless `holdsList` says that it does so by itself. A `notice` stays in view, above the buttons.
 */
export function Dialog(props) {
  const id = useId();
  const isOwner = useOpenDialogs(({ ownerId }) => ownerId === id);
  useLayoutEffect(() => void showDialog(id, props));
  useLayoutEffect(() => () => hideDialog(id), [id]);
  return isOwner && <DialogWindow own={props} />;
}

export function ConfirmDialog({ message, confirmLabel, onConfirm, isDanger = true, canConfirm = true, children, ...rest }) {
  return (
    <Dialog actions={<Button label={confirmLabel} isDanger={isDanger} disabled={!canConfirm} onPress={onConfirm} />} {...rest}>
      <Text>{message}</Text>
      {children}
    </Dialog>
  );
}
