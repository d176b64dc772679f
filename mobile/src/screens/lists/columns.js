// What each table shows. Table.js describes a column.
import { pricedAt } from '#common/products/prices.js';
import { selectBoothsOf, selectCompanyOf } from '#store/indexes/booths.js';
import { selectProductState } from '#store/indexes/productStates.js';
import { selectLastVisit } from '#store/indexes/visits.js';
import { selectProductsByExhibitor } from '#store/records/selectors.js';
import { table } from '#theme/lists.js';
import { describeInterest } from '#words/describe.js';
import { formatDayOf, formatPrice, formatQuantity, formatStand } from '#words/format.js';
import { countryName } from '#words/isoLists.js';
import { describeState } from '#words/labels.js';

const column = (label, size, read, look) => ({ label, size, read, ...look });
const own = (read) => (_state, record) => read(record);
const [ROOMY, WIDE] = [{ from: table.roomy }, { from: table.wide }];

function visitOf(state, exhibitor) {
  const at = selectLastVisit(state, exhibitor);
  return at ? formatDayOf(at) : { label: 'To visit', tone: 'info' };
}

const productsOf = (state, { id }) =>
  selectProductsByExhibitor(state)
    .get(id)
    ?.map(({ name }) => name)
    .join(', ');

export const EXHIBITOR_COLUMNS = [
  column(
    'Company',
    'large',
    own(({ company }) => company),
  ),
  column('Hall and booth', 'small', own(formatStand)),
  column(
    'Country',
    'fixed',
    own(({ country }) => countryName(country)),
  ),
  column('Products', 'small', productsOf, ROOMY),
  column(
    'Website',
    'small',
    own(({ website }) => website),
    WIDE,
  ),
  column('Visited', 'fixed', visitOf),
];

/** For the contacts of one show, whose booth there is the one to show. */
export const contactColumns = (exhibitionId) => [
  column(
    'Name',
    'small',
    own(({ name }) => name),
  ),
  column(
    'Role',
    'small',
    own(({ role }) => role),
  ),
  column('Company', 'large', selectCompanyOf),
  column(
    'Hall and booth',
    'small',
    (state, contact) => formatStand(selectBoothsOf(state, contact).find((booth) => booth.exhibitionId === exhibitionId)),
    ROOMY,
  ),
  column(
    'Email or phone',
    'large',
    own(({ emails, phones }) => emails[0] ?? phones[0]),
    WIDE,
  ),
  column(
    'Follow-up',
    'fixed',
    own(({ followUpState }) => describeState(followUpState)),
  ),
];

export const pricedOn = (product) => pricedAt(product) && formatDayOf(pricedAt(product));

export function stateBadgeOf(state, product) {
  const followUpState = selectProductState(state, product);
  return followUpState && describeState(followUpState);
}

export const supplierOf = ({ records }, product) => records.exhibitor.get(product.supplierExhibitorId)?.company;
export const showNameOf = ({ records }, { exhibitionId }) => records.exhibition.get(exhibitionId)?.name;

export const productColumns = (isAcrossShows) => [
  column(
    'Product',
    'large',
    own(({ name, terms }) => [name, terms]),
  ),
  column('Supplier', 'small', supplierOf),
  column('Price', 'fixed', own(formatPrice), { variant: 'title', isFigure: true }),
  column('MOQ', 'narrow', own(formatQuantity), { isFigure: true }),
  column(
    'Interest',
    'narrow',
    own(({ interest }) => describeInterest(interest)),
  ),
  ...(isAcrossShows ? [column('Show', 'small', showNameOf, WIDE)] : []),
  column('Date', 'narrow', own(pricedOn), { variant: 'caption', ...ROOMY }),
  column('Follow-up', 'narrow', stateBadgeOf),
];
