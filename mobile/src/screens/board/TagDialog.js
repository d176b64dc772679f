import { useState } from 'react';
import { useSelector } from 'react-redux';
import { readList } from '#common/input/typedInput.js';
import { Button } from '#components/Button.js';
import { Chip } from '#components/Chip.js';
import { Dialog } from '#components/Dialog.js';
import { TextField } from '#components/fields/Field.js';
import { useDialogSave } from '#components/followUp/useDialogSave.js';
import { VERBATIM } from '#components/form/inputs.js';
import { Row } from '#components/Row.js';
import { countOf } from '#words/format.js';
import { tagContacts } from '#store/commands/followUps.js';
import { selectTags, spellAsKnown, tagsMatching } from '#store/indexes/tags.js';

const MOST_SUGGESTIONS = 12;

/** Adds tags to the contacts in `ids`. A tag that is already in use saves at one tap. */
export function TagDialog({ ids, onClose }) {
  const known = useSelector(selectTags);
  const [typed, setTyped] = useState('');
  const { failure, submit } = useDialogSave(onClose);
  const tags = spellAsKnown(readList('tag', [typed]), known);
  const add = (added) => added.length > 0 && submit(tagContacts(ids, added));
  return (
    <Dialog
      title={`Tag ${countOf(ids.length, 'contact')}`}
      onDismiss={onClose}
      actions={<Button label="Add tag" disabled={!tags.length} onPress={() => add(tags)} />}
    >
      <TextField
        label="Tag"
        value={typed}
        error={failure}
        onChangeText={setTyped}
        onSubmitEditing={() => add(tags)}
        {...VERBATIM}
      />
      <Row wraps>
        {tagsMatching(typed, known)
          .slice(0, MOST_SUGGESTIONS)
          .map(({ key, tag }) => (
            <Chip key={key} icon="plus" label={tag} accessibilityLabel={`Add tag ${tag}`} onPress={() => add([tag])} />
          ))}
      </Row>
    </Dialog>
  );
}
