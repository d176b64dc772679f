// What a list says when it has no rows.
import { EmptyState } from '#components/EmptyState.js';
import { ENTITY_ICONS } from '#words/labels.js';

export const NothingYet = ({ entity, ...rest }) => (
  <EmptyState icon={ENTITY_ICONS[entity]} title={`No ${entity}s yet`} {...rest} />
);

export const NoMatch = ({ entity, hint = 'Try fewer or shorter words.', children }) => (
  <EmptyState icon="magnify" title={`No ${entity} matches`} hint={hint}>
    {children}
  </EmptyState>
);
