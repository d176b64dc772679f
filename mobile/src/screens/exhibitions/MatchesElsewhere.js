import { Button } from '#components/Button.js';
import { Row } from '#components/Row.js';
import { useMatching } from '#store/indexes/search.js';
import { selectExhibitorsByExhibition, selectProductsByExhibition, useGroup } from '#store/records/selectors.js';
import { countOf } from '#words/format.js';
import { useShowContacts } from '../lists/ContactList.js';
import { NoMatch } from '../lists/emptyLists.js';

const WITHIN_SHOW = { withinShow: true };

/** For the tab of `entity`, in which `query` finds nothing: leads to the show's other tabs that have matches. */
export function MatchesElsewhere({ id, entity, query, onOpen }) {
  const found = {
    exhibitor: useMatching('exhibitor', useGroup(selectExhibitorsByExhibition, id), query, WITHIN_SHOW),
    contact: useMatching('contact', useShowContacts(id), query, WITHIN_SHOW),
    product: useMatching('product', useGroup(selectProductsByExhibition, id), query, WITHIN_SHOW),
  };
  const others = Object.entries(found).filter(([, records]) => records.length);
  if (!others.length) return <NoMatch entity={entity} hint="Try fewer or shorter words, or search all shows from Exhibitions." />;
  return (
    <NoMatch entity={entity} hint={others.length > 1 ? 'Other tabs have matches.' : 'Another tab has matches.'}>
      <Row wraps>
        {others.map(([tab, { length }]) => (
          <Button key={tab} mode="contained-tonal" label={`Show ${countOf(length, tab)}`} onPress={() => onOpen(tab)} />
        ))}
      </Row>
    </NoMatch>
  );
}
