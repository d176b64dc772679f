import { Button } from '../Button.js';
import { Dialog } from '../Dialog.js';
import { Notice } from '../Notice.js';

/** The dialog of a `form` from `useDialogForm`. It asks before it drops typed words, and only its own button drops them. */
export function FormDialog({ form, title, saveLabel = 'Save', canSave, onSave, children }) {
  return (
    <Dialog
      title={title}
      dismissLabel={form.isAsking ? 'Keep typing' : 'Cancel'}
      onDismiss={form.isAsking ? () => form.change({}) : form.hasWords ? form.ask : form.discard}
      notice={
        (form.isAsking && (
          <Notice tone="warning" message="Save what you typed, or discard it?">
            <Button mode="text" isDanger label="Discard" onPress={form.discard} />
          </Notice>
        )) ||
        (form.failure && <Notice tone="error" message={form.failure} />)
      }
      actions={<Button label={saveLabel} disabled={!canSave} onPress={onSave} />}
    >
      {children}
    </Dialog>
  );
}
