import { useState } from 'react';
import { Button } from '#components/Button.js';
import { Dialog } from '#components/Dialog.js';
import { useOperator } from '#components/session/operator.js';
import { Text } from '#components/Text.js';

function Advice({ server }) {
  const { whom } = useOperator(server);
  return <Text selectable>{`Ask ${whom} to set a new one. Your data stays as it is, on the server and on this device.`}</Text>;
}

export function ForgottenPassword({ server }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button mode="text" label="Forgot your password?" onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title="Forgot your password?" dismissLabel="Close" onDismiss={() => setOpen(false)}>
          <Advice server={server} />
        </Dialog>
      )}
    </>
  );
}
