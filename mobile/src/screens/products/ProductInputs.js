import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Chip } from '#components/Chip.js';
import { FormCode } from '#components/form/inputs.js';
import { useField } from '#components/form/useField.js';
import { QuoteReading } from '#components/records/QuoteReading.js';
import { Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { Touchable } from '#components/Touchable.js';
import { selectPeopleByBooth } from '#store/indexes/booths.js';
import { useGroup, useRecord } from '#store/records/selectors.js';
import { makeStyles } from '#theme/index.js';
import { CURRENCY_OPTIONS } from '#words/isoLists.js';

const LEVELS = [1, 2, 3, 4, 5];

const useStyles = makeStyles(({ colors, radius, size }) => ({
  level: {
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: colors.border,
  },
  // There is no room for a tick, and colour alone does not tell everyone.
  chosen: { borderWidth: size.focusLine, borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));

/** Says what becomes of the price as it is typed. `stored` is the product before this edit. */
export function PriceReading({ stored }) {
  const { onChange } = useField('product.price');
  return <QuoteReading typed={useWatch({ name: 'product' })} stored={stored} onRetype={onChange} />;
}

/** The chosen currency is only its code, since the box has no room for a name. */
export function Currency() {
  const chosen = useWatch({ name: 'product.currency' });
  const options = useMemo(
    () => CURRENCY_OPTIONS.map((option) => (option.value === chosen ? { ...option, label: chosen } : option)),
    [chosen],
  );
  return <FormCode name="product.currency" checks="product.price" list="currency" options={options} />;
}

export function InterestLevel() {
  const styles = useStyles();
  const { value, onChange, look } = useField('product.interest');
  return (
    <>
      <Text variant="caption" tone="subtle">{`${look.label} (1 low, 5 high)`}</Text>
      <Row>
        {LEVELS.map((level) => (
          <Touchable
            key={level}
            aria-label={`${look.label} ${level}`}
            aria-pressed={level === value}
            accessibilityState={{ selected: level === value }}
            style={[styles.level, level === value && styles.chosen]}
            onPress={() => onChange(level)}
          >
            <Text variant={level === value ? 'strong' : 'body'}>{level}</Text>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

/** The supplier's people, of whom the selected ones get linked to a new product. `metAgainId` is a person known from another booth. */
export function PeopleToLink({ metAgainId }) {
  const {
    field: { value, onChange },
  } = useController({ name: 'product.people' });
  const staff = useGroup(selectPeopleByBooth, useWatch({ name: 'product.supplierExhibitorId' }));
  const metAgain = useRecord('contact', metAgainId);
  const people = metAgain && !staff.includes(metAgain) ? [metAgain, ...staff] : staff;
  if (!people.length) return null;
  const toggle = (id) => onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);
  return (
    <>
      <Text variant="caption" tone="subtle">
        Linked contacts
      </Text>
      <Row wraps>
        {people.map(({ id, name }) => (
          <Chip key={id} label={name} selected={value.includes(id)} onPress={() => toggle(id)} />
        ))}
      </Row>
    </>
  );
}
