import { Chip } from '../Chip.js';
import { Row } from '../Row.js';

/** One of a few `{ value, label }`. With `canClear`, tapping the chosen one again gives ''. */
export function ChoiceChips({ label, options, value, onChange, canClear = false }) {
  return (
    <Row wraps role="group" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(canClear && option.value === value ? '' : option.value)}
        />
      ))}
    </Row>
  );
}
