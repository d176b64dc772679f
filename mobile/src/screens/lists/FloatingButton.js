import { View } from 'react-native';
import { makeStyles } from '#theme/index.js';
import { Button } from '#components/Button.js';

const useStyles = makeStyles(({ colors, column, radius, size, space }) => ({
  anchor: { position: 'absolute', left: 0, right: 0, bottom: space.lg, pointerEvents: 'box-none' },
  column: { ...column, alignItems: 'flex-end', paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  button: { borderRadius: radius.card, boxShadow: `0 3px 8px ${colors.shadow}` },
  content: { minHeight: size.floatingButton },
}));

/** The screen's main action, under the thumb. */
export function FloatingButton({ icon = 'plus', ...rest }) {
  const styles = useStyles();
  return (
    <View style={styles.anchor}>
      <View style={styles.column}>
        <Button icon={icon} style={styles.button} contentStyle={styles.content} {...rest} />
      </View>
    </View>
  );
}
