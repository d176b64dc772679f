import { makeStyles } from '#theme/index.js';
import { Badge } from '../Badge.js';
import { Fill, Row } from '../Row.js';
import { useSyncMark } from '../sync/SyncMark.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';

const useStyles = makeStyles(({ card, size, space }) => ({
  card: { ...card, padding: space.lg, gap: space.sm },
  plain: { flexGrow: 1, flexShrink: 1, minHeight: size.touch, justifyContent: 'center', gap: space.xs },
  top: { alignItems: 'flex-start' },
}));

/** A record in a list: its title, `lines` of detail, a `badge` (its props) and its sync mark. `isPlain` drops the frame, for use within a section. */
export function RecordCard({ entity, id, title, lines = [], badge, isPlain = false, onPress }) {
  const styles = useStyles();
  const mark = useSyncMark(entity, id);
  const shown = lines.filter(Boolean);
  const label = [title, ...shown, badge?.spoken ?? badge?.label, mark?.label].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} style={isPlain ? styles.plain : styles.card} onPress={onPress}>
      <Row style={styles.top}>
        <Fill>
          <Text variant={isPlain ? 'strong' : 'title'} numberOfLines={2}>
            {title}
          </Text>
          {shown.map((line, index) => (
            <Text key={index} tone="subtle" numberOfLines={2}>
              {line}
            </Text>
          ))}
        </Fill>
        {badge && <Badge {...badge} />}
      </Row>
      {mark && <Badge {...mark} />}
    </Touchable>
  );
}
