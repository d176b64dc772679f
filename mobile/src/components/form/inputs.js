// The plain inputs of a record form. Each takes `name` as `entity.field`.
import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { choicesOf } from '#common/records/reading.js';
import { selectRecent } from '#store/session/preferences.js';
import { Chip, ChipStrip } from '../Chip.js';
import { DateField } from '../fields/DateField';
import { TextField } from '../fields/Field.js';
import { SelectField } from '../fields/SelectField';
import { useAutoFocus } from './useAutoFocus';
import { useField } from './useField.js';

/** For codes and addresses, which a keyboard must not correct. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
export const PROPER_NAME = { autoCapitalize: 'words', autoCorrect: false };

export function FormText({ name, checks, next, autoFocus, ...rest }) {
  const { kind, value, onChange, attach, look, onEnter } = useField(name, { checks, next });
  const focusing = useAutoFocus(autoFocus, attach);
  return (
    <TextField
      {...focusing}
      value={value}
      onChangeText={onChange}
      multiline={kind === 'notes'}
      autoComplete="off"
      {...look}
      {...onEnter}
      {...rest}
    />
  );
}

/** Chips that fill a text field. */
export function Suggestions({ name, values, toLabel = (value) => value }) {
  const field = useField(name);
  if (!values.length) return null;
  return (
    <ChipStrip>
      {values.map((value) => (
        <Chip key={value} label={toLabel(value)} selected={value === field.value} onPress={() => field.onChange(value)} />
      ))}
    </ChipStrip>
  );
}

export function FormDate({ name, checks, beforeChange }) {
  const { value, onChange, look } = useField(name, { checks, beforeChange });
  return <DateField value={value} onChange={onChange} {...look} />;
}

const NOTHING = { value: '', label: 'None' };

export function FormSelect({ name, checks, options, canBeEmpty = false, beforeChange }) {
  const { value, onChange, look } = useField(name, { checks, beforeChange });
  // A reference to a deleted record reads as empty.
  const isOffered = options.some((option) => option.value === value);
  return (
    <SelectField
      value={isOffered ? value : ''}
      options={canBeEmpty || !isOffered ? [NOTHING, ...options] : options}
      onChange={onChange}
      {...look}
    />
  );
}

/** A picker over the choices in the field's description. */
export function FormChoice({ name, ...rest }) {
  const { field, value } = useField(name);
  return <FormSelect name={name} options={choicesOf(field, value)} {...rest} />;
}

/** A picker over an ISO list, with the user's recent choices of that `list` first. */
export function FormCode({ list, options, ...rest }) {
  const recent = useSelector((state) => selectRecent(state, list));
  const ordered = useMemo(
    () => [
      ...recent.flatMap((code) => options.filter(({ value }) => value === code)),
      ...options.filter(({ value }) => !recent.includes(value)),
    ],
    [options, recent],
  );
  // Hundreds of options would hold up the form's first paint.
  const chosen = useWatch({ name: rest.name });
  const shown = useDeferredValue(
    ordered,
    options.filter(({ value }) => value === chosen),
  );
  return <FormSelect options={shown} canBeEmpty {...rest} />;
}
