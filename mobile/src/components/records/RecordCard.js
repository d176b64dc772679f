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
  note: { flexGrow: 1, flexBasis: '30%', textAlign: 'right' },
  figure: { flexGrow: 1, flexShrink: 0, maxWidth: '60%', marginLeft: 'auto', textAlign: 'right', alignSelf: 'flex-start' },
}));

/** All that a card or a table's row says, for a screen reader. */
export const spokenRecord = ({ title, figure, lines = [], note, badges = [], badge }, mark) =>
  [title, figure, ...lines, note, ...[...badges, badge, mark].map((one) => one?.spoken ?? one?.label)].filter(Boolean).join(', ');

/**
 * A record in a list: its title, a prominent `figure`, `lines` of detail, a `badge` at the side, `badges` underneath (both as
 * props of a `Badge`) with a small `note` beside them, and its sync mark.
 * `isPlain` drops the frame, for use within a section.
 */
export function RecordCard({ entity, id, isPlain = false, isOpen = false, style, onPress, ...description }) {
  const styles = useStyles();
  const mark = useSyncMark(entity, id);
  const { title, figure, lines = [], badge, badges = [], note } = description;
  const underneath = mark && !isEveryday(mark) ? [...badges, mark] : badges;
  return (
    <Touchable
      aria-label={spokenRecord(description, mark)}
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
        </Fill>
        {badge && <Badge {...badge} />}
      </Row>
      {underneath.length > 0 && (
        <Row wraps>
          {underneath.map((one, index) => (
            <Badge key={index} {...one} />
          ))}
          {note ? (
            <Text variant="caption" tone="subtle" numberOfLines={2} style={styles.note}>
              {note}
            </Text>
          ) : null}
        </Row>
      )}
    </Touchable>
  );
}
