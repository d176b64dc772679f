import { useDispatch } from 'react-redux';
import { forgetEarlierPriceEdit, readEarlierPrice } from '#common/products/prices.js';
import { IconButton } from '#components/Button.js';
import { Detail, Section } from '#components/Page.js';
import { Fill, Row } from '#components/Row.js';
import { TapShield } from '#components/TapShield.js';
import { save } from '#store/commands/save.js';
import { formatDay } from '#words/format.js';

/** What the product cost before, the latest first. One that was only a slip of the finger can be removed. */
export function EarlierPrices({ product }) {
  const dispatch = useDispatch();
  if (!product.earlierPrices.length) return null;
  return (
    <Section title="Earlier prices">
      {[...product.earlierPrices].reverse().map((line) => {
        const { day, quote } = readEarlierPrice(line);
        const remove = () =>
          dispatch(save([forgetEarlierPriceEdit(product, line)], { message: `Removed ${quote}`, undoable: true }));
        return (
          <Row key={line}>
            <Fill>
              <Detail label={day ? formatDay(day) : 'Date unknown'} value={quote} />
            </Fill>
            <IconButton icon="close" label={`Remove ${quote}`} onPress={remove} />
          </Row>
        );
      })}
      <TapShield key={product.earlierPrices.length} />
    </Section>
  );
}
