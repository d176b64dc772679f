import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ConfirmDialog } from '#components/Dialog.js';
import { Notice } from '#components/Notice.js';
import { PasswordField } from '#components/fields/PasswordField.js';
import { showToast } from '#store/session/feedback.js';
import { changePassword } from '#store/session/password.js';

function explain({ code, message }) {
  if (code === 'wrong_password') return { currentPassword: 'This is not your current password.' };
  if (code === 'invalid') return { newPassword: message };
  if (code === 'timeout')
    return { form: `${message} If you are asked to sign in again, the new password is the one that works.` };
  return { form: message };
}

export function ChangePasswordDialog({ onDismiss }) {
  const dispatch = useDispatch();
  const [passwords, setPasswords] = useState({ currentPassword: '', newPassword: '' });
  const [errors, setErrors] = useState({});
  const [isBusy, setBusy] = useState(false);

  async function submit() {
    setBusy(true);
    setErrors({});
    try {
      await dispatch(changePassword(passwords));
      dispatch(showToast('Password changed'));
      onDismiss();
    } catch (error) {
      setErrors(explain(error));
      setBusy(false);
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
      onDismiss={() => isBusy || onDismiss()}
    >
      <PasswordField label="Current password" {...field('currentPassword')} />
      <PasswordField label="New password" autoComplete="new-password" hint="At least 8 characters." {...field('newPassword')} />
      {errors.form && <Notice tone="error" message={errors.form} />}
    </ConfirmDialog>
  );
}
