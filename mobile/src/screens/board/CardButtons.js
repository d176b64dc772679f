import { useState } from 'react';
import { TapShield } from '#components/TapShield.js';
import { Box } from '#components/primitives/elements';
import { Icon } from '#components/Icon.js';
import { Text } from '#components/Text.js';
import { Touchable } from '#components/Touchable.js';
import { describeState } from '#words/labels.js';
import { board } from '#theme/board.js';
import { makeStyles, useTheme } from '#theme/index.js';

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: size.touch,
    height: size.touch,
    paddingTop: space.md,
    paddingRight: space.sm,
    alignItems: 'flex-end',
  },
  state: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    paddingRight: space.xxs,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
  },
  bare: { paddingLeft: space.xxs },
  foot: {
    flexDirection: 'row',
    paddingRight: space.xs,
    borderTopWidth: size.line,
    borderTopColor: colors.border,
    borderBottomLeftRadius: radius.card - size.line,
    borderBottomRightRadius: radius.card - size.line,
  },
  overdue: { backgroundColor: colors.tones.error.fill, borderTopColor: colors.tones.error.fill },
  plan: { flex: 1, minWidth: 0, justifyContent: 'center', paddingLeft: space.md },
  quick: { minWidth: size.touch, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xs },
  accent: { color: colors.primary },
}));

/** The state chip, which opens the card's menu. In a narrow column, whose heading names the state, it leaves the room to the name. */
export function MenuButton({ contact, hasLabel, onPress }) {
  const styles = useStyles();
  const { colors, size } = useTheme();
  const { label, tone } = describeState(contact.followUpState);
  return (
    <Touchable aria-label={`Move or reach ${contact.name}, now ${label}`} style={styles.corner} onPress={onPress}>
      <Box style={[styles.state, !hasLabel && styles.bare, { backgroundColor: colors.tones[tone].fill }]}>
        {hasLabel && (
          <Text variant="tab" tone={tone} maxFontSizeMultiplier={board.tightTextScale}>
            {label}
          </Text>
        )}
        <Icon name="dots-vertical" size={size.smallIcon} color={colors.tones[tone].text} />
      </Box>
    </Touchable>
  );
}

export function SelectionMark({ isSelected }) {
  const { colors } = useTheme();
  return (
    <Box style={[useStyles().corner, { pointerEvents: 'none' }]}>
      <Icon name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'} color={colors.primary} />
    </Box>
  );
}

function QuickButton({ icon, label, spoken, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={spoken} style={styles.quick} onPress={onPress}>
      <Icon name={icon} size={board.cardIcon} color={colors.primary} />
      <Text variant="tab" maxFontSizeMultiplier={board.tightTextScale} style={styles.accent}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The lower part of a card: the next action, which opens to be snoozed, then "Done" and "Log contact". */
export function CardFoot({ card, words: { name, urgency, action }, measures, actions }) {
  const styles = useStyles();
  const [finishedId, noteFinished] = useState(null);
  const tone = urgency.tone === 'neutral' ? 'subtle' : urgency.tone;

  function finish() {
    noteFinished(card.action.id);
    actions.finish(card.action);
  }

  return (
    <Box style={[styles.foot, urgency.tone === 'error' && styles.overdue, { height: measures.foot }]}>
      <Touchable
        aria-label={action ? `Snooze: ${name}, ${urgency.label}, ${action}` : `${urgency.label}. Set next action: ${name}`}
        style={styles.plan}
        onPress={() => actions.plan(card.id, card.action)}
      >
        <Text variant="badge" tone={tone} numberOfLines={1}>
          {urgency.label}
        </Text>
        <Text numberOfLines={1} style={!action && styles.accent}>
          {action ?? 'Set next action'}
        </Text>
      </Touchable>
      {action && <QuickButton icon="check-circle-outline" label="Done" spoken={`Done: ${name}`} onPress={finish} />}
      {finishedId && <TapShield key={finishedId} />}
      <QuickButton
        icon="message-check-outline"
        label={measures.isTight ? 'Log' : 'Log contact'}
        spoken={`Log contact: ${name}`}
        onPress={() => actions.log(card.id)}
      />
    </Box>
  );
}
