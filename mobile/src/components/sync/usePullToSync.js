import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { syncNow } from '#store/session/sync.js';

/** The `refreshing` and `onRefresh` of a list that syncs when it is pulled down. */
export function usePullToSync() {
  const dispatch = useDispatch();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await dispatch(syncNow());
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
