import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { LIMITS } from '#common/limits.js';
import { ConfirmDialog } from '#components/Dialog.js';
import { Notice } from '#components/Notice.js';
import { PasswordField } from '#components/fields/PasswordField.js';
import { showError, showToast } from '#store/session/feedback.js';
import { changePassword } from '#store/session/password.js';

const IN_DOUBT =
  'The server’s answer was lost, so the password may have changed. The app keeps asking, and will tell you. If you are asked to sign in again, use the new password.';

function explain({ code, message, details }) {
  if (code === 'wrong_password') return { currentPassword: 'This is not your current password.' };
  if (details.field) return { [details.field]: details.reason };
  return { form: `The password was not changed. ${message}` };
}

export function ChangePasswordDialog({ onDismiss }) {
  const dispatch = useDispatch();
  const [passwords, setPasswords] = useState({ currentPassword: '', newPassword: '' });
  const [errors, setErrors] = useState({});
  const [isBusy, setBusy] = useState(false);
  const [isInDoubt, setInDoubt] = useState(false);
  const isOpen = useRef(true);

  function close() {
    if (isOpen.current) onDismiss();
    isOpen.current = false;
  }

  async function submit() {
    setBusy(true);
    setErrors({});
    try {
      if (!(await dispatch(changePassword(passwords, () => setInDoubt(true))))) return;
      dispatch(showToast('Password changed'));
      close();
    } catch (error) {
      if (!isOpen.current) dispatch(showError(`The password was not changed. ${error.message}`));
      setErrors(explain(error));
      setBusy(false);
      setInDoubt(false);
    }
  }

  const field = (name) => ({
    value: passwords[name],
    error: errors[name],
    onChangeText: (text) => setPasswords((typed) => ({ ...typed, [name]: text })),
  });
  return (
    <ConfirmDialog
      title="Change password"
      message="Your other devices will be asked to sign in again. They keep their data."
      confirmLabel={isBusy ? 'Changing…' : 'Change'}
      isDanger={false}
      canConfirm={!isBusy && Object.values(passwords).every(Boolean)}
      onConfirm={submit}
      dismissLabel={isInDoubt ? 'Close' : undefined}
      onDismiss={() => (!isBusy || isInDoubt) && close()}
    >
      <PasswordField label="Current password" {...field('currentPassword')} />
      <PasswordField
        label="New password"
        autoComplete="new-password"
        hint={`At least ${LIMITS.shortestPassword} characters.`}
        {...field('newPassword')}
      />
      {isInDoubt && <Notice tone="warning" message={IN_DOUBT} />}
      {errors.form && <Notice tone="error" message={errors.form} />}
    </ConfirmDialog>
  );
}
