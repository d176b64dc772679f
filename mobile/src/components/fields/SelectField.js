import { Picker } from '@react-native-picker/picker';
import { Platform } from 'react-native';
import { makeStyles, useTheme } from '#theme/index.js';
import { BoxedField } from './Field.js';

const useStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  picker: {
    ...type.input,
    minHeight: size.touch,
    marginHorizontal: space.xs,
    paddingHorizontal: space.sm,
    borderWidth: 0,
    ...Platform.select({ web: { textOverflow: 'ellipsis', fontFamily: 'System' } }),
    borderRadius: radius.control,
    color: colors.text,
    backgroundColor: colors.card,
  },
}));

/** The platform's own picker. `options` are `{ value, label }` with text values. */
export function SelectField({ value, options, onChange, ...field }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <BoxedField {...field}>
      <Picker
        accessibilityLabel={field.label}
        prompt={field.label}
        selectedValue={value}
        onValueChange={(chosen) => chosen !== value && onChange(chosen)}
        dropdownIconColor={colors.subtleText}
        style={styles.picker}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </BoxedField>
  );
}
