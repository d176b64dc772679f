import { useState } from 'react';
import { useStore } from 'react-redux';
import { recentWordings } from '#common/followUps/wordings.js';
import { Chip, ChipStrip } from '../Chip.js';

/** The next actions last written on any device, then the usual ones. Tapping the chosen one again gives ''. */
export function RecentActionChips({ value, onChange }) {
  const store = useStore();
  // Read once, so that a pull moves no chip under the finger.
  const [wordings] = useState(() => recentWordings(store.getState().records.meeting.values()));
  return (
    <ChipStrip>
      {wordings.map((words) => (
        <Chip key={words} label={words} selected={words === value} onPress={() => onChange(words === value ? '' : words)} />
      ))}
    </ChipStrip>
  );
}
