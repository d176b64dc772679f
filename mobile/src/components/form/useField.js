import { useController, useFormContext } from 'react-hook-form';
import { ENTITIES } from '#common/records/entities.js';

/**
 * Connects an input to the form's `entity.field`. `look` holds the label, the star and the error, from the entity's description.
 * `checks` names another field whose error depends on this one. `next` names the field that Enter moves to.
 * `beforeChange` hears of a new value while the form still holds the old one.
 */
export function useField(name, { checks, next, beforeChange } = {}) {
  const [entity, fieldName] = name.split('.');
  const field = ENTITIES[entity].fields[fieldName];
  const { label, isRequired = false, kind, of } = field;
  const { setFocus } = useFormContext();
  const {
    field: { value, onChange, ref },
    fieldState: { error },
  } = useController({ name, rules: { deps: checks } });
  return {
    field,
    kind,
    of,
    value,
    onChange(newValue) {
      beforeChange?.(newValue);
      onChange(newValue);
    },
    attach: ref,
    look: { label, isRequired, error: error?.message },
    onEnter: next && {
      enterKeyHint: 'next',
      blurOnSubmit: false,
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(next),
    },
  };
}
