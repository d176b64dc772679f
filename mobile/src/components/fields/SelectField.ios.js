import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTheme } from '#theme/index.js';
import { Button } from '../Button.js';
import { ChoiceField } from './ChoiceField.js';
import { Dialog } from '../Dialog.js';

/** On iOS the picker is a tall wheel that reports each stop, so it opens in a dialog and counts at Done. */
export function SelectField({ value, options, onChange, ...field }) {
  const { colors } = useTheme();
  const [turnedTo, turnTo] = useState(null);

  function finish() {
    turnTo(null);
    if (turnedTo !== value) onChange(turnedTo);
  }

  return (
    <>
      <ChoiceField {...field} text={options.find((option) => option.value === value)?.label} onPress={() => turnTo(value)} />
      {turnedTo !== null && (
        <Dialog title={field.label} onDismiss={() => turnTo(null)} actions={<Button label="Done" onPress={finish} />}>
          <Picker
            testID="wheel"
            accessibilityLabel={field.label}
            selectedValue={turnedTo}
            onValueChange={turnTo}
            itemStyle={{ color: colors.text }}
          >
            {options.map((option) => (
              <Picker.Item key={option.value} {...option} />
            ))}
          </Picker>
        </Dialog>
      )}
    </>
  );
}
