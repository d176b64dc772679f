import { useSelector } from 'react-redux';
import { Notice } from '../Notice.js';

export function UnfinishedSignOut() {
  const servers = useSelector((state) => state.session.unendedOn);
  if (!servers.length) return null;
  return (
    <Notice
      tone="warning"
      message={`Signing out is not finished: ${servers.join(', ')} has not been reached. Keep the app open until there is a connection, or change your password on another device.`}
    />
  );
}
