import { useState } from 'react';
import { TextField } from './Field.js';

export function PasswordField(props) {
  const [isShown, setShown] = useState(false);
  const toggle = {
    icon: isShown ? 'eye-off-outline' : 'eye-outline',
    label: isShown ? 'Hide password' : 'Show password',
    onPress: () => setShown(!isShown),
  };
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      button={toggle}
      {...props}
    />
  );
}
