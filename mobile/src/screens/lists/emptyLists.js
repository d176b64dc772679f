// What a list says when it has no rows.
import { useSelector } from 'react-redux';
import { EmptyState } from '#components/EmptyState.js';
import { Box } from '#components/primitives/elements';
import { DownloadNotice } from '#components/sync/DownloadNotice.js';
import { Text } from '#components/Text.js';
import { selectIsDownloaded } from '#store/session/sync.js';
import { makeStyles } from '#theme/index.js';
import { ENTITY_ICONS } from '#words/labels.js';

const useStyles = makeStyles(({ column, space }) => ({
  notice: { ...column, padding: space.lg },
  searching: { textAlign: 'center', padding: space.md },
}));

/** Its children, which say that there is nothing, once this device knows that. */
export function OnceDownloaded({ children }) {
  const styles = useStyles();
  if (useSelector(selectIsDownloaded)) return children;
  return (
    <Box style={styles.notice}>
      <DownloadNotice />
    </Box>
  );
}

export const Searching = () => (
  <Text tone="subtle" role="status" style={useStyles().searching}>
    Searching…
  </Text>
);

export const NothingYet = ({ entity, ...rest }) => (
  <EmptyState icon={ENTITY_ICONS[entity]} title={`No ${entity}s yet`} {...rest} />
);

export const NoMatch = ({ entity, hint = 'Try fewer or shorter words.', children }) => (
  <EmptyState icon="magnify" title={`No ${entity} matches`} hint={hint}>
    {children}
  </EmptyState>
);
