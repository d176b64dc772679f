// Inputs that point at another record.
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { NONE, selectExhibitionList, selectExhibitorsByExhibition, useRecord } from '#store/records/selectors.js';
import { ChoiceField } from '../fields/ChoiceField.js';
import { RecordPicker } from '../records/RecordPicker.js';
import { FormSelect } from './inputs.js';
import { useField } from './useField.js';

export function FormExhibition(props) {
  const exhibitions = useSelector(selectExhibitionList);
  const options = useMemo(() => exhibitions.map(({ id, name }) => ({ value: id, label: name })), [exhibitions]);
  return <FormSelect options={options} {...props} />;
}

/** Chooses among the exhibitors of the show in the form's `exhibitionField`. */
export function FormExhibitor({ name, exhibitionField, beforeChange }) {
  const { value, onChange, look } = useField(name, { beforeChange });
  const exhibitionId = useWatch({ name: exhibitionField });
  const chosen = useRecord('exhibitor', value);
  const [isOpen, setOpen] = useState(false);
  const candidates = useSelector((state) => (isOpen && selectExhibitorsByExhibition(state).get(exhibitionId)) || NONE);

  function pick(id) {
    setOpen(false);
    onChange(id);
  }

  return (
    <>
      <ChoiceField {...look} text={chosen?.company} onPress={() => setOpen(true)} onClear={() => pick('')} />
      {isOpen && (
        <RecordPicker
          entity="exhibitor"
          title={look.label}
          candidates={candidates}
          onPick={({ id }) => pick(id)}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
