import { useDispatch, useSelector } from 'react-redux';
import { linkEdit } from '#common/records/edits.js';
import { FormPage, SideBySide } from '#components/form/FormPage.js';
import { FormExhibitor } from '#components/form/FormRelations.js';
import { FormCode, FormText, Suggestions, VERBATIM } from '#components/form/inputs.js';
import { useRecordForm } from '#components/form/useRecordForm.js';
import { Section } from '#components/Page.js';
import { CURRENCY_OPTIONS } from '#words/isoLists.js';
import { useBoothFlow } from '#components/form/useBoothFlow.js';
import { rememberChoices, selectRecent } from '#store/session/preferences.js';
import { selectContactsByExhibitor } from '#store/records/selectors.js';
import { InterestLevel, PeopleToLink, PriceReading } from './ProductInputs.js';

const USUAL_CURRENCY = 'USD';
const USUAL_UNITS = ['pcs', 'sets', 'cartons', 'kg'];
const SAME_VISIT_MS = 60 * 60_000;

/** The person who was added at this booth a moment ago is the one showing the product. */
function personJustMet(state, exhibitorId) {
  const newest = exhibitorId && selectContactsByExhibitor(state).get(exhibitorId)?.at(-1);
  return newest && Math.abs(Date.now() - Date.parse(newest.createdAt)) < SAME_VISIT_MS ? [newest.id] : [];
}

const productPart = (state, { id, exhibitionId, exhibitorId, contactId }) => ({
  id,
  defaults: {
    exhibitionId,
    supplierExhibitorId: exhibitorId,
    currency: selectRecent(state, 'currency')[0] ?? USUAL_CURRENCY,
    moqUnit: selectRecent(state, 'unit')[0] ?? USUAL_UNITS[0],
  },
  extras: { people: contactId ? [contactId] : personJustMet(state, exhibitorId) },
});

/** Takes `{ id }`, or for a new product `{ exhibitionId, exhibitorId?, contactId? }`, where the contact is the one who shows it. */
export function ProductEditScreen({ route: { params = {} } }) {
  const dispatch = useDispatch();
  const form = useRecordForm((state) => ({ product: productPart(state, params) }));
  const recentUnits = useSelector((state) => selectRecent(state, 'unit'));
  const { getValues, setValue } = form.fields;

  const toEdits = ({ product }) => [product, ...getValues('product.people').map((contactId) => linkEdit(contactId, product.id))];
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
      nextSteps={form.isNew && params.exhibitorId ? [nextProduct, nextBooth] : []}
    >
      <Section title="Product">
        <FormText name="product.name" next="product.price" autoFocus={form.isNew} />
        <SideBySide>
          <FormText name="product.price" next="product.moq" checks="product.currency" inputMode="decimal" />
          <FormCode name="product.currency" checks="product.price" list="currency" options={CURRENCY_OPTIONS} />
        </SideBySide>
        <PriceReading stored={form.originalOf('product')?.price} />
        <SideBySide>
          <FormText name="product.moq" next="product.moqUnit" inputMode="numeric" />
          <FormText name="product.moqUnit" checks="product.moq" selectTextOnFocus {...VERBATIM} />
        </SideBySide>
        <Suggestions name="product.moqUnit" values={[...new Set([...recentUnits, ...USUAL_UNITS])]} />
        <InterestLevel />
      </Section>
      <Section title="Details">
        <FormExhibitor
          name="product.supplierExhibitorId"
          exhibitionField="product.exhibitionId"
          beforeChange={() => setValue('product.people', [])}
        />
        {form.isNew && <PeopleToLink metAgainId={params.contactId} />}
        <FormText name="product.notes" />
      </Section>
    </FormPage>
  );
}
