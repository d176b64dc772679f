import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'react-redux';
import { recentWordings } from '#common/followUps/wordings.js';
import { size } from '#theme/measures.js';
import { Chip, ChipStrip } from '../Chip.js';
import { Row } from '../Row.js';

/** The next actions last written on any device, then the usual ones. Tapping the chosen one again gives ''. */
export function RecentActionChips({ value, onChange }) {
  const store = useStore();
  // Read once, so that a pull moves no chip under the finger.
  const [wordings] = useState(() => recentWordings(store.getState().records.meeting.values()));
  const chips = wordings.map((words) => (
    <Chip key={words} label={words} selected={words === value} onPress={() => onChange(words === value ? '' : words)} />
  ));
  // A mouse cannot swipe a strip.
  return useWindowDimensions().width < size.content ? <ChipStrip>{chips}</ChipStrip> : <Row wraps>{chips}</Row>;
}
