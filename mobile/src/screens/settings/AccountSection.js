import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '#components/Button.js';
import { Detail, Section } from '#components/Page.js';
import { Row } from '#components/Row.js';
import { ChangePasswordDialog } from './ChangePasswordDialog.js';
import { SignOutDialog } from './SignOutDialog.js';

export function AccountSection() {
  const { user, server } = useSelector((state) => state.session);
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  return (
    <Section title="Account">
      <Detail label="Signed in as" value={user.email} />
      <Detail label="Server" value={server} />
      <Row wraps>
        <Button mode="outlined" label="Change password" onPress={() => setDialog('password')} />
        <Button mode="outlined" label="Sign out" onPress={() => setDialog('signOut')} />
      </Row>
      {dialog === 'password' && <ChangePasswordDialog onDismiss={close} />}
      {dialog === 'signOut' && <SignOutDialog onDismiss={close} />}
    </Section>
  );
}
