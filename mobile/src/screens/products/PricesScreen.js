import { SearchPane } from '#components/SearchPane.js';
import { NoMatch } from '../lists/emptyLists.js';
import { ProductList } from '../lists/ProductList.js';

export const PricesScreen = () => (
  <SearchPane holdsTable renderList={(query) => <ProductList query={query} noMatch={<NoMatch entity="product" />} />} />
);
