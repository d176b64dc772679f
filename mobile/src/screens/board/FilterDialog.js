import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { sumOver } from '#common/followUps/board.js';
import { tagKey } from '#common/text.js';
import { ChoiceChips } from '#components/followUp/ChoiceChips.js';
import { Chip } from '#components/Chip.js';
import { Dialog } from '#components/Dialog.js';
import { Row } from '#components/Row.js';
import { SearchBar } from '#components/SearchBar.js';
import { SelectField } from '#components/fields/SelectField';
import { Text } from '#components/Text.js';
import { describeLeastInterest, NO_SHOW } from '#words/followUpWords.js';
import { countOf } from '#words/format.js';
import { changeFilters, selectFilters } from '#store/indexes/boardFilters.js';
import { NO_EXHIBITION, selectExhibitionList } from '#store/records/selectors.js';
import { selectTags, tagsMatching } from '#store/indexes/tags.js';
import { DueFilterChips } from './DueFilterChips.js';

const EVERY_SHOW = 'all';
const MOST_TAGS = 20;
const INTERESTS = [5, 4, 3].map((value) => ({ value, label: describeLeastInterest(value) }));
const ORDERS = [
  { value: 'due', label: 'By due date' },
  { value: 'interest', label: 'By interest' },
];

function TagChoices({ chosen, onChange }) {
  const known = useSelector(selectTags);
  const [query, setQuery] = useState('');
  if (!known.length) return null;
  const keys = chosen.map(tagKey);
  const offered = tagsMatching(query, known).filter(({ key }, index) => index < MOST_TAGS || keys.includes(key));
  return (
    <>
      <Text variant="strong">Tags</Text>
      {known.length > MOST_TAGS && <SearchBar label="Find a tag" value={query} onChange={setQuery} />}
      <Row wraps>
        {offered.map(({ key, tag }) => (
          <Chip
            key={key}
            label={tag}
            selected={keys.includes(key)}
            onPress={() => onChange(keys.includes(key) ? chosen.filter((other) => tagKey(other) !== key) : [...chosen, tag])}
          />
        ))}
      </Row>
    </>
  );
}

/** Each choice takes effect at once. */
export function FilterDialog({ shown: { found, counted }, onClose }) {
  const dispatch = useDispatch();
  const filters = useSelector(selectFilters);
  const exhibitions = useSelector(selectExhibitionList);
  const count = sumOver(counted, (cards) => cards.length);
  const change = (changes) => dispatch(changeFilters(changes));
  const shows = [
    { value: EVERY_SHOW, label: 'All shows' },
    ...exhibitions.map(({ id, name }) => ({ value: id, label: name })),
    { value: NO_EXHIBITION, label: NO_SHOW },
  ];
  return (
    <Dialog title="Filters" dismissLabel={`Show ${countOf(count, 'contact')}`} onDismiss={onClose}>
      <SelectField
        label="Exhibition"
        value={filters.exhibitionId ?? EVERY_SHOW}
        options={shows}
        onChange={(id) => change({ exhibitionId: id === EVERY_SHOW ? null : id })}
      />
      <Text variant="strong">Next action</Text>
      <Row wraps>
        <DueFilterChips found={found} />
      </Row>
      <Text variant="strong">Best product</Text>
      <ChoiceChips
        canClear
        label="Best product"
        options={INTERESTS}
        value={filters.interest}
        onChange={(least) => change({ interest: least || 0 })}
      />
      <Text variant="strong">Order</Text>
      <ChoiceChips label="Order" options={ORDERS} value={filters.order} onChange={(order) => change({ order })} />
      <TagChoices chosen={filters.tags} onChange={(tags) => change({ tags })} />
    </Dialog>
  );
}
