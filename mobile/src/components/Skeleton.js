import { View } from 'react-native';
import { makeStyles } from '#theme/index.js';

const CARDS = [0, 1, 2];
const LINE_WIDTHS = ['60%', '85%', '40%'];

const useStyles = makeStyles(({ card, colors, column, radius, space }) => ({
  list: { ...column, padding: space.lg, gap: space.md },
  card: { ...card, padding: space.lg, gap: space.md },
  line: { height: space.md, borderRadius: radius.control, backgroundColor: colors.skeleton },
}));

/** Stands in for cards that are still being read. */
export function Skeleton() {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.list}>
      {CARDS.map((index) => (
        <View key={index} style={styles.card}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </View>
      ))}
    </View>
  );
}
