import { AnswerDialog } from './AnswerDialog.js';
import { EntryDialog } from './EntryDialog.js';
import { NextStepDialog } from './NextStepDialog.js';
import { DueDateDialog, SnoozeDialog } from './SnoozeDialog.js';
import { TagDialog } from './TagDialog.js';

const DIALOGS = {
  answer: AnswerDialog,
  entry: EntryDialog,
  next: NextStepDialog,
  snooze: SnoozeDialog,
  due: DueDateDialog,
  tag: TagDialog,
};

/** Shows `dialog` from `useFollowUp`, if one is open. `others` adds a screen's own kinds, which also get the `rest`. */
export function FollowUpDialog({ dialog, onOpen, others, ...rest }) {
  const Shown = DIALOGS[dialog?.kind] ?? others?.[dialog?.kind];
  return Shown ? <Shown dialog={dialog} onOpen={onOpen} onClose={() => onOpen(null)} {...rest} /> : null;
}
