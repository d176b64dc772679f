import { View } from 'react-native';
import { Icon } from '#components/Icon.js';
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
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.selectionBar,
    boxShadow: `0 3px 8px ${colors.shadow}`,
  },
  button: { flexGrow: 1, minWidth: size.touch, minHeight: size.floatingButton, alignItems: 'center', justifyContent: 'center' },
  label: { color: colors.onHeader },
}));

function BarButton({ icon, label, spoken = `${label} selected`, isLive, ...rest }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={spoken} style={styles.button} {...rest}>
      <Icon name={icon} color={colors.onHeader} />
      <Text variant="tab" aria-live={isLive && 'polite'} maxFontSizeMultiplier={board.tightTextScale} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** What can be done to all the selected cards at once. */
export function SelectionBar({ selection: { selected, lane, clear }, actions }) {
  const styles = useStyles();
  const doing = (act) => ({ disabled: !selected.size, onPress: () => act([...selected]) });
  const opening = (kind) => doing((ids) => actions.open({ kind, ids }));
  return (
    <View style={styles.anchor}>
      <View role="toolbar" aria-label="Selected cards" style={styles.bar}>
        <BarButton
          isLive
          icon="close"
          label={`${selected.size} selected`}
          spoken={`${selected.size} selected. Stop selecting`}
          onPress={clear}
        />
        <BarButton
          icon="select-all"
          label="All"
          spoken={lane ? `Select all in ${STATES[lane]?.label ?? lane}` : 'Select all'}
          disabled={!lane}
          onPress={() => actions.selectLane(lane)}
        />
        <BarButton icon="email-edit-outline" label="Write" spoken="Write to selected" {...doing(actions.write)} />
        <BarButton icon="arrow-right-bold-box-outline" label="Move" {...opening('move')} />
        <BarButton icon="check-circle-outline" label="Done" spoken="Done for selected" {...doing(actions.finishAll)} />
        <BarButton icon="dots-horizontal" label="More" spoken="More for selected" {...opening('more')} />
      </View>
    </View>
  );
}
