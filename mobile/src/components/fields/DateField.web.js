import { unstable_createElement as createDomElement } from 'react-native-web';
import { makeStyles } from '#theme/index.js';
import { BoxedField } from './Field.js';

const useStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  input: {
    ...type.input,
    fontFamily: 'System',
    minHeight: size.touch,
    width: '100%',
    boxSizing: 'border-box',
    paddingHorizontal: space.lg,
    borderWidth: 0,
    borderRadius: radius.control,
    color: colors.text,
    backgroundColor: colors.card,
  },
}));

/** Typed as 27, a year comes as 0027. It passes through 0002 and 0020 on the way to 2027, so it is mended only once left. */
const withCentury = (day) => day.replace(/^00/, '20');

/** The browser's own date input, whose value is already `YYYY-MM-DD`. */
export function DateField({ value = '', onChange, ...field }) {
  const style = useStyles().input;
  return (
    <BoxedField {...field}>
      {createDomElement('input', {
        type: 'date',
        max: '9999-12-31',
        'aria-label': field.label,
        value,
        style,
        onChange: (event) => onChange(event.target.value),
        onBlur: () => withCentury(value) !== value && onChange(withCentury(value)),
      })}
    </BoxedField>
  );
}
