import { ScrollView, View } from 'react-native';
import { makeStyles } from '#theme/index.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

const useStyles = makeStyles(({ card, column, size, space }) => ({
  content: { ...column, padding: space.lg, gap: space.md },
  section: { ...card, padding: space.lg, gap: space.md },
  heading: { flex: 1 },
  headingWithAction: { minHeight: size.touch, marginVertical: -space.sm },
  detail: { gap: space.xxs },
}));

/** A scrolling column of sections. */
export function Page({ contentStyle, ...rest }) {
  return <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[useStyles().content, contentStyle]} {...rest} />;
}

/** A titled card. `action` is a button beside the title. */
export function Section({ title, action, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && (
        <Row style={action && styles.headingWithAction}>
          <Text variant="title" role="heading" aria-level={2} style={styles.heading}>
            {title}
          </Text>
          {action}
        </Row>
      )}
      {children}
    </View>
  );
}

/** A labelled value on a detail screen. An empty one is left out. */
export function Detail({ label, value }) {
  const styles = useStyles();
  if (!value) return null;
  return (
    <View style={styles.detail}>
      <Text variant="caption" tone="subtle">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}
