import { useSelector } from 'react-redux';
import { selectNextPlanned } from '#store/indexes/visits.js';
import { formatStand, joinParts } from '#words/format.js';
import { ActionRow } from '../ActionRow.js';

/** Offers the next booth of the show's plan, if one is left. `leftId` is the booth that the user comes from. */
export function NextPlannedBooth({ exhibitionId, leftId, onPick }) {
  const next = useSelector((state) => selectNextPlanned(state, exhibitionId, leftId));
  if (!next) return null;
  return (
    <ActionRow
      icon="map-marker-path"
      label="Next on your plan"
      detail={joinParts(next.company, formatStand(next))}
      onPress={() => onPick(next)}
    />
  );
}
