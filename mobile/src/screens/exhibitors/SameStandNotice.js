import { useWatch } from 'react-hook-form';
import { formatStand } from '#common/records/booths.js';
import { findSameStand } from '#common/search/duplicates.js';
import { Button } from '#components/Button.js';
import { Notice } from '#components/Notice.js';
import { selectExhibitorsByExhibition, useGroup } from '#store/records/selectors.js';

export function SameStandNotice({ id, onOpen }) {
  const [exhibitionId, hall, booth] = useWatch({ name: ['exhibitor.exhibitionId', 'exhibitor.hall', 'exhibitor.booth'] });
  const twin = findSameStand({ id, hall, booth }, useGroup(selectExhibitorsByExhibition, exhibitionId));
  if (!twin) return null;
  return (
    <Notice icon="content-duplicate" message={`${twin.company} is already at ${formatStand(twin)}.`}>
      <Button mode="text" label="Open it" onPress={() => onOpen(twin)} />
    </Notice>
  );
}
