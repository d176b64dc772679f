import { EarlierSuppliersScreen } from '#screens/exhibitions/EarlierSuppliersScreen.js';
import { ExhibitionDetailScreen } from '#screens/exhibitions/ExhibitionDetailScreen.js';
import { ExhibitionEditScreen } from '#screens/exhibitions/ExhibitionEditScreen.js';
import { UnplacedContactsScreen } from '#screens/contacts/UnplacedContactsScreen.js';
import { PricesScreen } from '#screens/products/PricesScreen.js';
import { ProductDetailScreen } from '#screens/products/ProductDetailScreen.js';
import { ProductEditScreen } from '#screens/products/ProductEditScreen.js';
import { formTitle } from './formTitle.js';

export const LIST_SCREENS = [
  { name: 'ExhibitionDetail', title: 'Exhibition', path: 'exhibition/:id', component: ExhibitionDetailScreen },
  { name: 'ExhibitionEdit', title: formTitle('exhibition'), path: 'edit-exhibition', component: ExhibitionEditScreen },
  { name: 'EarlierSuppliers', title: 'Earlier shows', path: 'earlier-suppliers/:id', component: EarlierSuppliersScreen },
  { name: 'Prices', title: 'Prices', path: 'prices', component: PricesScreen },
  { name: 'UnplacedContacts', title: 'Contacts without a show', path: 'no-show', component: UnplacedContactsScreen },
  { name: 'ProductDetail', title: 'Product', path: 'product/:id', component: ProductDetailScreen },
  { name: 'ProductEdit', title: formTitle('product'), path: 'edit-product', component: ProductEditScreen },
];
