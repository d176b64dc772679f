import { View } from 'react-native';
import { makeStyles, useTheme } from '#theme/index.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

const ICONS = { error: 'alert-circle-outline', warning: 'alert-outline', success: 'check-circle-outline' };

const useStyles = makeStyles(({ radius, space }) => ({
  notice: { borderRadius: radius.control, padding: space.md, gap: space.xs },
  message: { flex: 1 },
  actions: { justifyContent: 'flex-end', marginBottom: -space.sm },
}));

/** A message within a page. Its children are its buttons. */
export function Notice({ tone = 'info', icon = ICONS[tone] ?? 'information-outline', message, children }) {
  const styles = useStyles();
  const { text, fill } = useTheme().colors.tones[tone];
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={[styles.notice, { backgroundColor: fill }]}>
      <Row>
        <Icon name={icon} color={text} />
        <Text tone={tone} style={styles.message}>
          {message}
        </Text>
      </Row>
      {children ? (
        <Row wraps style={styles.actions}>
          {children}
        </Row>
      ) : null}
    </View>
  );
}
