import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '#theme/index.js';
import { Button } from './Button.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

const ORIENTATIONS = ['portrait', 'landscape'];

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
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
  title: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  body: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.md },
  actions: { justifyContent: 'flex-end', paddingHorizontal: space.lg, paddingTop: space.sm },
}));

/**
 * Shown for as long as it is mounted. Back, Escape and a tap outside call `onDismiss`.
 * Its body scrolls, unless `holdsList` says that it does so by itself.
 */
export function Dialog({ title, onDismiss, dismissLabel = 'Cancel', actions, holdsList = false, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View aria-hidden style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onDismiss} />
        <View style={[styles.frame, { paddingTop: top, paddingBottom: bottom }]}>
          <View style={[styles.dialog, holdsList && styles.tall]}>
            <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            {holdsList ? (
              children
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                {children}
              </ScrollView>
            )}
            <Row wraps style={styles.actions}>
              <Button mode="text" label={dismissLabel} onPress={onDismiss} />
              {actions}
            </Row>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function ConfirmDialog({ message, confirmLabel, onConfirm, isDanger = true, canConfirm = true, children, ...rest }) {
  return (
    <Dialog actions={<Button label={confirmLabel} isDanger={isDanger} disabled={!canConfirm} onPress={onConfirm} />} {...rest}>
      <Text>{message}</Text>
      {children}
    </Dialog>
  );
}
