import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectReplacedByRecord, useGroup } from '#store/records/selectors.js';
import { selectChange } from '#store/session/sync.js';
import { Button } from '../Button.js';
import { Notice } from '../Notice.js';
import { CHANGE_MARKS } from './SyncMark.js';

const EDIT_REPLACED = 'This was edited on two devices. The edit that was replaced has been kept.';
const DELETE_OVERRULED = 'This was deleted on one device, and is back because another edited it later.';

/** Why a change is set aside, in plain words. */
export const explainChange = ({ status, lastError }) =>
  ({
    over_limit: lastError
      ? `${lastError} This change is safe on this device, and goes up once there is room.`
      : 'It is safe on this device, and goes up by itself once your plan has room.',
    rejected: `${lastError} Edit it and save to send it again.`,
  })[status];

/** For the top of a record's own screen: what is holding it back, and any edit of it that waits in Review. */
export function SyncNotice({ entity, id }) {
  const navigation = useNavigation();
  const change = useSelector((state) => selectChange(state, entity, id));
  const replaced = useGroup(selectReplacedByRecord, id).filter(({ isHeld }) => !isHeld);
  const mark = CHANGE_MARKS[change?.status];
  return (
    <>
      {change && change.status !== 'queued' && (
        <Notice tone={mark.tone} icon={mark.icon} message={`${mark.label}. ${explainChange(change)}`} />
      )}
      {replaced.length > 0 && (
        <Notice
          tone="warning"
          icon="history"
          message={replaced.some(({ payload }) => payload) ? EDIT_REPLACED : DELETE_OVERRULED}
        >
          <Button mode="text" label="Review" onPress={() => navigation.navigate('Review')} />
        </Notice>
      )}
    </>
  );
}
