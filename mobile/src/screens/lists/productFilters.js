// Narrowing a list of products. Each filter holds the values that pass, or none when it is off.
import { useSelector } from 'react-redux';
import { Button } from '#components/Button.js';
import { Chip } from '#components/Chip.js';
import { Dialog } from '#components/Dialog.js';
import { Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { selectProductState } from '#store/indexes/productStates.js';
import { selectExhibitionList } from '#store/records/selectors.js';
import { countOf } from '#words/format.js';
import { STATES } from '#words/labels.js';

export const NO_FILTERS = { exhibitionId: [], interest: [], state: [], currency: [] };

export const countFilters = (filters) => Object.values(filters).flat().length;

/** `records` are needed only to filter by state. */
export function filterProducts(products, filters, records) {
  const active = Object.entries(filters).filter(([, values]) => values.length);
  const passes = (product) =>
    active.every(([name, values]) =>
      values.includes(name === 'state' ? selectProductState({ records }, product) : product[name]),
    );
  return active.length ? products.filter(passes) : products;
}

function Choices({ title, options, chosen, onChange }) {
  if (options.length < 2 && !chosen.length) return null;
  const toggle = (value) => onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);
  return (
    <>
      <Text variant="strong">{title}</Text>
      <Row wraps>
        {options.map(([value, label]) => (
          <Chip key={value} label={label} selected={chosen.includes(value)} onPress={() => toggle(value)} />
        ))}
      </Row>
    </>
  );
}

/** Offers what the `products` hold. `count` is how many the list now shows. */
export function ProductFilterDialog({ products, filters, count, onChange, onDismiss }) {
  const shows = useSelector(selectExhibitionList);
  const held = (name) => new Set(products.map((product) => product[name]).filter(Boolean));
  const showIds = held('exhibitionId');
  const choices = {
    exhibitionId: ['Show', shows.filter(({ id }) => showIds.has(id)).map(({ id, name }) => [id, name])],
    interest: ['Interest level (5 high, 1 low)', [5, 4, 3, 2, 1].map((level) => [level, String(level)])],
    state: ['Follow-up state', Object.entries(STATES).map(([state, { label }]) => [state, label])],
    currency: ['Currency', [...held('currency')].sort().map((code) => [code, code])],
  };
  return (
    <Dialog
      title="Filters"
      dismissLabel={`Show ${countOf(count, 'product')}`}
      onDismiss={onDismiss}
      actions={countFilters(filters) > 0 && <Button mode="text" label="Clear filters" onPress={() => onChange(NO_FILTERS)} />}
    >
      {Object.entries(choices).map(([name, [title, options]]) => (
        <Choices
          key={name}
          title={title}
          options={options}
          chosen={filters[name]}
          onChange={(values) => onChange({ ...filters, [name]: values })}
        />
      ))}
    </Dialog>
  );
}
