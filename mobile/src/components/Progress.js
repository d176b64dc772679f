import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Text } from './Text.js';

/** A bar, and under it what is being done. `share` runs from 0 to 1, and is left out while it is not known. */
export function Progress({ label, doing, share }) {
  const isKnown = share !== undefined;
  return (
    <>
      <View>
        <ProgressBar key={isKnown} accessibilityLabel={label} indeterminate={!isKnown} animatedValue={share} />
      </View>
      <Text tone="subtle">{isKnown ? `${doing}… ${Math.round(share * 100)}%` : `${doing}…`}</Text>
    </>
  );
}
