import { makeStyles } from '#theme/index.js';
import { IconButton } from '../Button.js';
import { BoxedField } from './Field.js';
import { Icon } from '../Icon.js';
import { Row } from '../Row.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';

const useStyles = makeStyles(({ size, space }) => ({
  target: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
}));

/** A field that shows the present choice as `text`, and opens something else to change it. */
export function ChoiceField({ text, placeholder = 'None', icon = 'menu-down', onPress, onClear, ...field }) {
  const styles = useStyles();
  const canClear = Boolean(text && onClear);
  return (
    <BoxedField {...field}>
      <Row>
        <Touchable aria-label={`${field.label}: ${text || placeholder}`} style={styles.target} onPress={onPress}>
          <Text variant="input" tone={text ? undefined : 'subtle'} numberOfLines={2} style={styles.text}>
            {text || placeholder}
          </Text>
          {!canClear && <Icon name={icon} />}
        </Touchable>
        {canClear && <IconButton icon="close" label={`Clear ${field.label.toLowerCase()}`} onPress={onClear} />}
      </Row>
    </BoxedField>
  );
}
