import { useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { fromTyped } from '#common/input/typedInput.js';
import { changedQuote, keepingEarlierPrice, USUAL_CURRENCY } from '#common/products/prices.js';
import { linkEdit } from '#common/records/edits.js';
import { sameSupplierAmong } from '#common/shows/suppliers.js';
import { Button } from '#components/Button.js';
import { WaitingPerson } from '#components/form/formNotices.js';
import { FormPage, SideBySide } from '#components/form/FormPage.js';
import { FormExhibition, FormExhibitor } from '#components/form/FormRelations.js';
import { FormText, Suggestions, VERBATIM } from '#components/form/inputs.js';
import { useRecordForm } from '#components/form/useRecordForm.js';
import { Section } from '#components/Page.js';
import { useBoothFlow } from '#components/form/useBoothFlow.js';
import { rememberChoices, selectRecent } from '#store/session/preferences.js';
import { NONE, selectExhibitorsByExhibition } from '#store/records/selectors.js';
import { Currency, InterestLevel, PeopleToLink, PriceReading } from './ProductInputs.js';

const USUAL_UNITS = ['pcs', 'sets', 'cartons', 'kg'];

const productPart = (state, { id, exhibitionId, exhibitorId, contactId }) => ({
  id,
  defaults: {
    exhibitionId,
    supplierExhibitorId: exhibitorId,
    currency: selectRecent(state, 'currency')[0] ?? USUAL_CURRENCY,
    moqUnit: selectRecent(state, 'unit')[0] ?? USUAL_UNITS[0],
  },
  extras: { people: contactId ? [contactId] : [] },
});

/** Takes `{ id }`, or for a new product `{ exhibitionId, exhibitorId?, contactId? }`, where the contact is the one who shows it. */
export function ProductEditScreen({ route: { params = {} } }) {
  const dispatch = useDispatch();
  const form = useRecordForm((state) => ({ product: productPart(state, params) }));
  const recentUnits = useSelector((state) => selectRecent(state, 'unit'));
  const { getValues, setFocus, setValue } = form.fields;

  // A keypad is quicker for a plain price, but has no letters or slash for a quote.
  const [isQuoting, setQuoting] = useState(false);
  const keypad = (inputMode) => (isQuoting ? { keyboardType: 'numbers-and-punctuation', autoCorrect: false } : { inputMode });
  useEffect(() => void (isQuoting && setFocus('product.price')), [isQuoting, setFocus]);

  const stored = form.originalOf('product');
  const store = useStore();

  function toEdits({ product }) {
    if (!stored) return [product, ...getValues('product.people').map((contactId) => linkEdit(contactId, product.id))];
    const quote = changedQuote(fromTyped('product', getValues('product'), stored).fields, stored);
    return [{ ...product, fields: keepingEarlierPrice({ ...product.fields, ...quote }, new Date().toISOString()) }];
  }

  /** A supplier belongs to one show, so the product takes the same company's booth at the other, if there is one. */
  function followToShow(exhibitionId) {
    const state = store.getState();
    const supplier = state.records.exhibitor.get(getValues('product.supplierExhibitorId') || stored.supplierExhibitorId);
    const there = supplier && sameSupplierAmong(selectExhibitorsByExhibition(state).get(exhibitionId) ?? NONE, supplier);
    setValue('product.supplierExhibitorId', there?.id ?? '');
  }

  const remember = ({ product: { fields } }) => dispatch(rememberChoices({ currency: fields.currency, unit: fields.moqUnit }));
  const { nextProduct, nextBooth } = useBoothFlow().stepsFrom(({ product: { fields } }) => ({
    exhibitionId: fields.exhibitionId,
    exhibitorId: fields.supplierExhibitorId,
    contactId: getValues('product.people').find((id) => id === params.contactId),
  }));

  return (
    <FormPage
      form={form}
      toEdits={toEdits}
      onSaved={remember}
      nextSteps={form.isNew && params.exhibitorId ? [nextBooth, nextProduct] : []}
    >
      <Section
        title="Product"
        action={!isQuoting && <Button mode="text" label="Type a quote" onPress={() => setQuoting(true)} />}
      >
        <FormText name="product.name" next="product.price" autoFocus={form.isNew} />
        <SideBySide>
          <FormText name="product.price" next="product.moq" checks="product.currency" {...keypad('decimal')} />
          <Currency />
        </SideBySide>
        <PriceReading stored={stored} />
        <SideBySide>
          <FormText name="product.moq" next="product.moqUnit" {...keypad('numeric')} />
          <FormText name="product.moqUnit" checks="product.moq" selectTextOnFocus {...VERBATIM} />
        </SideBySide>
        <Suggestions name="product.moqUnit" values={[...new Set([...recentUnits, ...USUAL_UNITS])]} />
        <InterestLevel />
      </Section>
      <Section title="Details">
        <FormText name="product.terms" hint="Such as FOB Ningbo, or prices for larger orders" autoCorrect={false} />
        {stored && <FormExhibition name="product.exhibitionId" beforeChange={followToShow} />}
        <FormExhibitor
          name="product.supplierExhibitorId"
          exhibitionField="product.exhibitionId"
          beforeChange={() => setValue('product.people', [])}
        />
        {form.isNew && <PeopleToLink metAgainId={params.contactId} />}
        {form.isNew && <WaitingPerson id={params.contactId} />}
        <FormText name="product.notes" />
      </Section>
    </FormPage>
  );
}
