import { FollowUpDialog } from '#components/followUp/FollowUpDialog.js';
import { HandOverDialog } from '#components/records/HandOver.js';
import { CardMenu, MoveDialog, SelectionMenu } from './CardMenu.js';
import { FilterDialog } from './FilterDialog.js';
import { KeysDialog } from './KeysDialog.js';
import { SelectionBar } from './SelectionBar.js';

const ShareDialog = ({ dialog, onClose }) => (
  <HandOverDialog entity="contact" ids={dialog.ids} title="Shortlist" onDismiss={onClose} />
);

const DIALOGS = {
  menu: CardMenu,
  share: ShareDialog,
  more: SelectionMenu,
  move: MoveDialog,
  filters: FilterDialog,
  keys: KeysDialog,
};

/** What lies over the cards of `useCardWork`: the selection's bar, and any dialog. Filters need the board's `shown` columns. */
export const WorkTools = ({ work: { selection, dialog, actions }, shown }) => (
  <>
    {selection.selected && <SelectionBar selection={selection} actions={actions} />}
    <FollowUpDialog dialog={dialog} onOpen={actions.open} others={DIALOGS} actions={actions} shown={shown} />
  </>
);
