import { useDispatch, useSelector } from 'react-redux';
import { Button } from '#components/Button.js';
import { EmptyState } from '#components/EmptyState.js';
import { Page } from '#components/Page.js';
import { DownloadNotice } from '#components/sync/DownloadNotice.js';
import { Skeleton } from '#components/Skeleton.js';
import { changeFilters, countFilters, NO_FILTERS, selectFilters } from '#store/indexes/boardFilters.js';
import { selectIsDownloaded, selectIsDownloadStalled } from '#store/session/sync.js';

export function NoContacts({ onAdd }) {
  // A device that has yet to finish its first pull does not know that the account is empty.
  const [isDownloaded, isStalled] = [useSelector(selectIsDownloaded), useSelector(selectIsDownloadStalled)];
  if (!isDownloaded)
    return isStalled ? (
      <Page>
        <DownloadNotice />
      </Page>
    ) : (
      <Skeleton />
    );
  return (
    <Page>
      <EmptyState
        icon="view-column-outline"
        title="Nobody to follow up yet"
        hint="Everyone you add or scan appears here, with what to do next and when."
      >
        <Button icon="plus" label="Add your first contact" onPress={onAdd} />
      </EmptyState>
    </Page>
  );
}

const CAUGHT_UP = { icon: 'check-circle-outline', title: 'All caught up', hint: 'Nobody is left under this filter.' };

export function NoMatch({ query, onClearSearch }) {
  const dispatch = useDispatch();
  const filters = useSelector(selectFilters);
  const count = countFilters(filters);
  const words =
    !query && count === filters.due.length
      ? CAUGHT_UP
      : { icon: 'magnify', title: 'Nobody matches', hint: count ? 'Filters are on.' : 'Try fewer or shorter words.' };
  return (
    <Page>
      <EmptyState {...words}>
        <Button
          label={query && count ? 'Search everyone' : 'Show everyone'}
          onPress={count ? () => dispatch(changeFilters(NO_FILTERS)) : onClearSearch}
        />
      </EmptyState>
    </Page>
  );
}
