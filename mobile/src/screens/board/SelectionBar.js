import { View } from 'react-native';
import { Icon } from '#components/Icon.js';
import { IconButton } from '#components/Button.js';
import { Text } from '#components/Text.js';
import { Touchable } from '#components/Touchable.js';
import { STATES } from '#words/labels.js';
import { board } from '#theme/board.js';
import { makeStyles, useTheme } from '#theme/index.js';

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  anchor: {
    position: 'absolute',
    left: board.gap,
    right: board.gap,
    bottom: board.gap,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: size.dialog,
    minHeight: size.floatingButton,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.selectionBar,
    boxShadow: `0 3px 8px ${colors.shadow}`,
  },
  count: { flex: 1, color: colors.onHeader },
  button: {
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { color: colors.onHeader },
}));

function BarButton({ icon, label, spoken, ...rest }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={spoken} style={styles.button} {...rest}>
      <Icon name={icon} color={colors.onHeader} />
      <Text variant="tab" maxFontSizeMultiplier={board.tightTextScale} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** What can be done to all the selected cards at once. */
export function SelectionBar({ selection: { selected, state, selectColumn, clear }, openDialog }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const opening = (kind) => ({ disabled: !selected.size, onPress: () => openDialog({ kind, ids: [...selected] }) });
  return (
    <View style={styles.anchor}>
      <View role="toolbar" aria-label="Selected cards" style={styles.bar}>
        <IconButton icon="close" label="Stop selecting" color={colors.onHeader} onPress={clear} />
        <Text variant="strong" aria-live="polite" maxFontSizeMultiplier={board.tightTextScale} style={styles.count}>
          {selected.size ? `${selected.size} selected` : 'Choose cards'}
        </Text>
        {state && (
          <BarButton
            icon="select-all"
            label="All"
            spoken={`Select all in ${STATES[state].label}`}
            onPress={() => selectColumn(state)}
          />
        )}
        <BarButton icon="arrow-right-bold-box-outline" label="Move" spoken="Move selected" {...opening('move')} />
        <BarButton icon="tag-outline" label="Tag" spoken="Tag selected" {...opening('tag')} />
        <BarButton icon="calendar-clock" label="Due" spoken="Due date for selected" {...opening('plan')} />
      </View>
    </View>
  );
}
