import { Button } from '#components/Button.js';
import { Row } from '#components/Row.js';
import { useSearch } from '#store/indexes/search.js';
import { selectExhibitorsByExhibition, selectProductsByExhibition, useGroup } from '#store/records/selectors.js';
import { countOf } from '#words/format.js';
import { useShowContacts } from '../lists/ContactList.js';
import { NoMatch, Searching } from '../lists/emptyLists.js';

const WITHIN_SHOW = { withinShow: true };

/** For the tab of `entity`, in which `query` finds nothing: leads to the show's other tabs that have matches. */
export function MatchesElsewhere({ id, entity, query, onOpen }) {
  const searches = {
    exhibitor: useSearch('exhibitor', useGroup(selectExhibitorsByExhibition, id), query, WITHIN_SHOW),
    contact: useSearch('contact', useShowContacts(id), query, WITHIN_SHOW),
    product: useSearch('product', useGroup(selectProductsByExhibition, id), query, WITHIN_SHOW),
  };
  if (!Object.values(searches).every(({ isComplete }) => isComplete)) return <Searching />;
  const others = Object.entries(searches).filter(([, { found }]) => found.length);
  if (!others.length) return <NoMatch entity={entity} hint="Try fewer or shorter words, or search all shows from Exhibitions." />;
  return (
    <NoMatch entity={entity} hint={others.length > 1 ? 'Other tabs have matches.' : 'Another tab has matches.'}>
      <Row wraps>
        {others.map(([tab, { found }]) => (
          <Button key={tab} mode="contained-tonal" label={`Show ${countOf(found.length, tab)}`} onPress={() => onOpen(tab)} />
        ))}
      </Row>
    </NoMatch>
  );
}
