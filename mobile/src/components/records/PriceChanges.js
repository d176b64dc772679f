import { Fragment, useState } from 'react';
import { readPriceChanges, typedWithPrice } from '#common/products/prices.js';
import { formatPrice } from '#words/format.js';
import { Button } from '../Button.js';
import { TextField } from '../fields/Field.js';
import { QuoteReading } from './QuoteReading.js';

/** A box for a new quote of each of the `products`, behind one button. `typed` is for `readPriceChanges`. */
export function PriceChanges({ products, typed, onChange }) {
  const [isOpen, setOpen] = useState(() => Object.values(typed).some(Boolean));
  if (!products.length) return null;
  if (!isOpen) return <Button mode="text" icon="tag-outline" label="Note a new price" onPress={() => setOpen(true)} />;

  const { errors } = readPriceChanges(products, typed, null);
  return products.map((product, index) => {
    const { id, name } = product;
    const values = typedWithPrice(product, typed[id] ?? '');
    const retype = (text) => onChange({ ...typed, [id]: text });
    return (
      <Fragment key={id}>
        <TextField
          label={`New price of ${name}`}
          hint={product.price ? `Now ${formatPrice(product)}` : `In ${values.currency}`}
          error={errors?.[id]}
          value={values.price}
          onChangeText={retype}
          autoFocus={index === 0 && !Object.keys(typed).length}
          autoComplete="off"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
        />
        {values.price.trim() ? <QuoteReading typed={values} stored={product} onRetype={retype} /> : null}
      </Fragment>
    );
  });
}
