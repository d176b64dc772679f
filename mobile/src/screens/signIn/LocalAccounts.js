import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '#components/Button.js';
import { ConfirmDialog } from '#components/Dialog.js';
import { Section } from '#components/Page.js';
import { Fill, Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { Touchable } from '#components/Touchable.js';
import { joinParts } from '#words/format.js';
import { describeOnlyHere } from '#words/onlyHere.js';
import { removeLocalAccount } from '#store/session/accountLifecycle.js';
import { listLocalAccounts } from '#store/session/auth.js';
import { showError } from '#store/session/feedback.js';

function warningFor(account) {
  const onlyHere = describeOnlyHere(account);
  const loss = onlyHere && `This is only on this device, and will be lost for good: ${onlyHere}. Sign in first to keep it. `;
  return `${loss}What is on the server stays there.`;
}

/** The accounts that have data on this device. Choosing one fills in the form. */
export function LocalAccounts({ onChoose }) {
  const dispatch = useDispatch();
  const [accounts, setAccounts] = useState([]);
  const [leaving, setLeaving] = useState(null);
  useEffect(() => {
    dispatch(listLocalAccounts()).then(setAccounts);
  }, [dispatch]);

  async function remove() {
    setLeaving(null);
    await dispatch(removeLocalAccount(leaving)).catch(() => dispatch(showError('The data could not be removed. Try again.')));
    setAccounts(await dispatch(listLocalAccounts()));
  }

  if (!accounts.length) return null;
  return (
    <Section title="Data on this device">
      {accounts.map((account) => (
        <Row key={account.id}>
          <Fill>
            <Touchable onPress={() => onChoose(account)}>
              <Text variant="strong">{account.user.email}</Text>
              <Text variant="caption" tone="subtle">
                {joinParts(account.server, `account id ${account.user.id}`)}
              </Text>
              <Text variant="caption" tone={describeOnlyHere(account) ? 'warning' : 'subtle'}>
                {describeOnlyHere(account) || 'Nothing unsent'}
              </Text>
              {account.deleting && (
                <Text variant="caption" tone="error">
                  You asked to delete this account. Its data is still on this device.
                </Text>
              )}
            </Touchable>
          </Fill>
          <Button
            mode="text"
            isDanger
            label="Remove"
            accessibilityLabel={`Remove ${account.user.email}`}
            onPress={() => setLeaving(account)}
          />
        </Row>
      ))}
      {leaving && (
        <ConfirmDialog
          title={`Remove ${leaving.user.email} from this device?`}
          message={warningFor(leaving)}
          confirmLabel="Remove"
          onConfirm={remove}
          onDismiss={() => setLeaving(null)}
        />
      )}
    </Section>
  );
}
