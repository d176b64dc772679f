import { shallowEqual, useSelector } from 'react-redux';
import { upgradeNote } from '#common/plans.js';
import { selectUsage } from '#store/records/selectors.js';
import { Badge } from '../Badge.js';
import { Notice } from '../Notice.js';
import { PlanHelp } from '../session/operator.js';

export const useUsage = (entity) => useSelector((state) => selectUsage(state, entity), shallowEqual);
export const useIsFull = (entity) => useSelector((state) => selectUsage(state, entity).isFull);

/** The free plan's counter, with the upgrade note once it is full. A paid plan shows nothing. */
export function PlanUsage({ entity }) {
  const { used, allowed, isFull } = useUsage(entity);
  if (allowed === Infinity) return null;
  return (
    <>
      <Badge tone={isFull ? 'warning' : 'primary'} label={`${used}/${allowed} ${entity}s on the free plan`} />
      {isFull && (
        <Notice tone="warning" icon="lock-outline" message={`${upgradeNote(entity)} What you type here is kept as a draft.`} />
      )}
      {isFull && <PlanHelp />}
    </>
  );
}
