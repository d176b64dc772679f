import { makeStyles } from '#theme/index.js';
import { Badge } from '../Badge.js';
import { Fill, Row } from '../Row.js';
import { isEveryday, MarkIcon, useSyncMark } from '../sync/SyncMark.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';

const useStyles = makeStyles(({ card, colors, size, space }) => ({
  card: { ...card, padding: space.lg, gap: space.sm },
  open: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  plain: { flexGrow: 1, flexShrink: 1, minHeight: size.touch, justifyContent: 'center', gap: space.xs },
  top: { alignItems: 'flex-start' },
  title: { flexShrink: 1 },
  badges: { marginTop: space.xs },
  note: { flexGrow: 1, flexBasis: '30%', textAlign: 'right' },
  figure: { flexGrow: 1, flexShrink: 0, maxWidth: '60%', marginLeft: 'auto', textAlign: 'right', alignSelf: 'flex-start' },
}));

/**
 * A row's label, from its texts and the props of its badges. It begins with the visible words in their order, which is what
 * voice control listens for, and ends with what only an icon says.
 */
export function labelOfRow(parts, mark) {
  const visible = parts.filter(Boolean);
  const unwritten = [...visible.map(({ spoken }) => spoken), isEveryday(mark) && mark.label];
  return [...visible.map((part) => part.label ?? part), ...unwritten].filter(Boolean).join(', ');
}

/**
 * A record in a list: its title, a prominent `figure`, `lines` of detail, a `badge` at the side, `badges` underneath (both as
 * props of a `Badge`) with a small `note` beside them, and its sync mark.
 * `isPlain` drops the frame, for use within a section.
 */
export function RecordCard({ entity, id, isPlain = false, isOpen = false, style, onPress, ...description }) {
  const styles = useStyles();
  const mark = useSyncMark(entity, id);
  const warning = !isEveryday(mark) && mark;
  const { title, figure, lines = [], badge, badges = [], note } = description;
  return (
    <Touchable
      aria-label={labelOfRow([title, figure, ...lines, ...badges, note, badge, warning], mark)}
      aria-current={isOpen || undefined}
      style={[isPlain ? styles.plain : styles.card, isOpen && styles.open, style]}
      onPress={onPress}
    >
      <Row style={styles.top}>
        <Fill>
          <Row>
            <Text variant={isPlain ? 'strong' : 'title'} numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {isEveryday(mark) && <MarkIcon mark={mark} />}
            {figure ? (
              <Text variant={isPlain ? 'title' : 'heading'} style={styles.figure}>
                {figure}
              </Text>
            ) : null}
          </Row>
          {lines.filter(Boolean).map((line, index) => (
            <Text key={index} tone="subtle" numberOfLines={2}>
              {line}
            </Text>
          ))}
          {badges.length > 0 && (
            <Row wraps style={styles.badges}>
              {badges.map((one, index) => (
                <Badge key={index} {...one} />
              ))}
              {note ? (
                <Text variant="caption" tone="subtle" numberOfLines={2} style={styles.note}>
                  {note}
                </Text>
              ) : null}
            </Row>
          )}
        </Fill>
        {badge && <Badge {...badge} />}
      </Row>
      {warning && <Badge {...warning} />}
    </Touchable>
  );
}
