import { LIMITS } from '#common/limits.js';
import { Field, TextField } from '../fields/Field.js';
import { VERBATIM } from './inputs.js';
import { useField } from './useField.js';

const KINDS = { email: { noun: 'Email', inputMode: 'email' }, phone: { noun: 'Phone', inputMode: 'tel' } };

/** Emails or phones, a box for each. The last filled box offers another, and an emptied box is dropped on saving. */
export function FormList({ name, next }) {
  const { of, value, onChange, attach, look, onEnter } = useField(name, { next });
  const { noun, inputMode } = KINDS[of];
  const items = value.length ? value : [''];
  const canAdd = Boolean(items.at(-1)) && items.length < LIMITS.listItems;
  const another = { icon: 'plus', label: `Add another ${noun.toLowerCase()}`, onPress: () => onChange([...items, '']) };
  return (
    <Field error={look.error}>
      {items.map((item, index) => (
        <TextField
          key={index}
          ref={index === 0 ? attach : undefined}
          label={index === 0 ? noun : `${noun} ${index + 1}`}
          value={item}
          onChangeText={(text) => onChange(items.map((other, at) => (at === index ? text : other)))}
          button={canAdd && index === items.length - 1 ? another : undefined}
          autoFocus={index > 0 && !item}
          inputMode={inputMode}
          autoComplete="off"
          {...VERBATIM}
          {...onEnter}
        />
      ))}
    </Field>
  );
}
