import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectDueTodayCount, selectOverdueCount } from '#store/indexes/board.js';
import { makeStyles, useTheme } from '#theme/index.js';
import { describeWorkload } from '#words/followUpWords.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';

const useStyles = makeStyles(({ radius, size, space }) => ({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
}));

/** How much is overdue and due today, leading to the Today list. With nothing due it draws nothing. */
export function DueNotice() {
  const styles = useStyles();
  const navigation = useNavigation();
  const [overdue, today] = [useSelector(selectOverdueCount), useSelector(selectDueTodayCount)];
  const tone = overdue ? 'error' : 'warning';
  const { text, fill } = useTheme().colors.tones[tone];
  if (!overdue && !today) return null;
  const words = `Today: ${describeWorkload(overdue, today)}`;
  return (
    <Touchable aria-label={words} style={[styles.row, { backgroundColor: fill }]} onPress={() => navigation.navigate('Today')}>
      <Icon name="calendar-today" color={text} />
      <Text variant="strong" tone={tone} style={styles.words}>
        {words}
      </Text>
      <Icon name="chevron-right" color={text} />
    </Touchable>
  );
}
