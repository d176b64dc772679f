// Inputs that point at another record.
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { NONE, selectExhibitionList, selectExhibitorsByExhibition, useRecord } from '../../store/records.js';
import { ChoiceField } from '../ChoiceField.js';
import { RecordPicker } from '../RecordPicker.js';
import { FormSelect } from './inputs.js';
import { useField } from './useField.js';

export function FormExhibition(props) {
  const exhibitions = useSelector(selectExhibitionList);
  const options = useMemo(() => exhibitions.map(({ id, name }) => ({ value: id, label: name })), [exhibitions]);
  return <FormSelect options={options} {...props} />;
}

/** Chooses among the exhibitors of the show in the form's `exhibitionField`. */
export function FormExhibitor({ name, exhibitionField, onChanged }) {
  const { value, onChange, look } = useField(name);
  const exhibitionId = useWatch({ name: exhibitionField });
  const chosen = useRecord('exhibitor', value);
  const [isOpen, setOpen] = useState(false);
  const candidates = useSelector((state) => (isOpen && selectExhibitorsByExhibition(state).get(exhibitionId)) || NONE);

  function pick(exhibitor) {
    setOpen(false);
    onChange(exhibitor.id);
    onChanged?.(exhibitor);
  }

  return (
    <>
      <ChoiceField {...look} text={chosen?.company} onPress={() => setOpen(true)} onClear={() => onChange('')} />
      {isOpen && (
        <RecordPicker
          entity="exhibitor"
          title={look.label}
          candidates={candidates}
          onPick={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
