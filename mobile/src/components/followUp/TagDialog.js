import { useSelector } from 'react-redux';
import { readList } from '#common/input/typedInput.js';
import { tagContacts } from '#store/commands/followUps.js';
import { selectTags, spellAsKnown, tagsMatching } from '#store/indexes/tags.js';
import { Chip } from '../Chip.js';
import { TextField } from '../fields/Field.js';
import { VERBATIM } from '../form/inputs.js';
import { Row } from '../Row.js';
import { FormDialog } from './FormDialog.js';
import { useDialogForm } from './useDialogForm.js';

const MOST_SUGGESTIONS = 12;

/** Adds tags to each contact. A tag that is already in use saves at one tap. */
export function TagDialog(props) {
  const known = useSelector(selectTags);
  const form = useDialogForm(props, { noun: 'tag', worded: ['tag'], open: () => ({ typed: { tag: '' } }) });
  const tags = spellAsKnown(readList('tag', [form.typed.tag]), known);
  const add = (added) => added.length > 0 && form.submit((options) => tagContacts(props.dialog.ids, added, options));
  return (
    <FormDialog form={form} title={`Tag ${form.title}`} saveLabel="Add tag" canSave={tags.length > 0} onSave={() => add(tags)}>
      <TextField label="Tag" onSubmitEditing={() => add(tags)} {...form.bindText('tag')} {...VERBATIM} />
      <Row wraps>
        {tagsMatching(form.typed.tag, known)
          .slice(0, MOST_SUGGESTIONS)
          .map(({ key, tag }) => (
            <Chip key={key} icon="plus" label={tag} accessibilityLabel={`Add tag ${tag}`} onPress={() => add([tag])} />
          ))}
      </Row>
    </FormDialog>
  );
}
