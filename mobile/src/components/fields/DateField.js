import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { localDay, localNoon } from '#common/days.js';
import { formatDay } from '#words/format.js';
import { useTheme } from '#theme/index.js';
import { Button } from '../Button.js';
import { ChoiceField } from './ChoiceField.js';
import { Dialog } from '../Dialog.js';

/** `value` is `YYYY-MM-DD`, or empty. */
export function DateField({ value, onChange, ...field }) {
  const { colors, isDark } = useTheme();
  const [shown, show] = useState(null);

  function open() {
    const date = value ? localNoon(value) : new Date();
    // As a component, Android's dialog opens again at each redraw of the form.
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ mode: 'date', value: date, onValueChange: (_event, chosen) => onChange(localDay(chosen)) });
    else show(date);
  }

  function finish() {
    show(null);
    onChange(localDay(shown));
  }

  return (
    <>
      <ChoiceField
        {...field}
        icon="calendar"
        text={value && formatDay(value)}
        onPress={open}
        onClear={field.isRequired ? undefined : () => onChange('')}
      />
      {shown && (
        <Dialog title={field.label} onDismiss={() => show(null)} actions={<Button label="Done" onPress={finish} />}>
          <DateTimePicker
            testID="calendar"
            mode="date"
            display="inline"
            value={shown}
            onValueChange={(_event, chosen) => show(chosen)}
            accentColor={colors.primary}
            themeVariant={isDark ? 'dark' : 'light'}
          />
        </Dialog>
      )}
    </>
  );
}
