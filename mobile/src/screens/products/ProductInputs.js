import { useController, useWatch } from 'react-hook-form';
import { readPrice } from '#common/input/numbers.js';
import { Button } from '#components/Button.js';
import { Chip } from '#components/Chip.js';
import { useField } from '#components/form/useField.js';
import { Notice } from '#components/Notice.js';
import { Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { selectContactsByExhibitor, useGroup, useRecord } from '#store/records/selectors.js';
import { makeStyles } from '#theme/index.js';

const LEVELS = [1, 2, 3, 4, 5];

const useStyles = makeStyles(({ size }) => ({
  level: { flex: 1 },
  // There is no room for a tick, and colour alone does not tell everyone.
  chosen: { borderWidth: size.focusLine },
}));

const inWords = (price) => {
  const [whole, fraction] = price.split('.');
  return fraction ? `${price} (between ${whole} and ${Number(whole) + 1})` : `${price} (no decimals)`;
};

/** Says how a price such as 1,250 is being read, and offers the other reading. The `stored` price is not in doubt. */
export function PriceReading({ stored }) {
  const { value: typed, onChange } = useField('product.price');
  const { value, other } = readPrice(typed, useWatch({ name: 'product.currency' }));
  if (!other || typed === stored) return null;
  return (
    <Notice tone="warning" message={`This price is read as ${inWords(value)}.`}>
      <Button mode="text" label={`I mean ${other}`} onPress={() => onChange(other)} />
    </Notice>
  );
}

export function InterestLevel() {
  const styles = useStyles();
  const { value, onChange, look } = useField('product.interest');
  return (
    <>
      <Text variant="caption" tone="subtle">{`${look.label} (1 low, 5 high)`}</Text>
      <Row>
        {LEVELS.map((level) => (
          <Chip
            key={level}
            label={String(level)}
            accessibilityLabel={`${look.label} ${level}`}
            selected={level === value}
            icon={undefined}
            showSelectedCheck={false}
            style={[styles.level, level === value && styles.chosen]}
            onPress={() => onChange(level)}
          />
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
  const staff = useGroup(selectContactsByExhibitor, useWatch({ name: 'product.supplierExhibitorId' }));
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
