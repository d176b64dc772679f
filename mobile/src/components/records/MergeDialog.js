import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { formatStand } from '#common/records/booths.js';
import { ENTITIES } from '#common/records/entities.js';
import { mergedFields, mergeEdits, withPresentCompany } from '#common/records/merge.js';
import { choiceLabel } from '#common/records/reading.js';
import { save } from '#store/commands/save.js';
import { selectPeopleByBooth } from '#store/indexes/booths.js';
import { NONE, selectLinksByContact, selectMeetingsByContact, selectProductsByExhibitor } from '#store/records/selectors.js';
import { countOf, joinParts } from '#words/format.js';
import { ActionRow } from '../ActionRow.js';
import { Button } from '../Button.js';
import { Dialog } from '../Dialog.js';
import { Detail } from '../Page.js';
import { Text } from '../Text.js';

const isPreviewed = ({ kind, isBookkeeping }) => !isBookkeeping && !['reference', 'instant'].includes(kind);

const BELONGINGS = {
  contact: { 'history item': selectMeetingsByContact, 'product link': selectLinksByContact },
  exhibitor: { contact: selectPeopleByBooth, product: selectProductsByExhibitor },
};

const inWords = (field, value) => (field.kind === 'choice' ? choiceLabel(field, value) : [value ?? []].flat().join(', '));

/** Previews the merge of a `pair` of records, and saves it. The first is kept, unless the user says otherwise. */
export function MergeDialog({ entity, pair, onMerged, onDismiss }) {
  const dispatch = useDispatch();
  const store = useStore();
  const [survivor, setSurvivor] = useState(pair[0]);
  const other = pair.find((record) => record !== survivor);
  const { fields, titleField } = ENTITIES[entity];
  const state = store.getState();
  const [kept, absorbed] = [survivor, other].map((record) => withPresentCompany(state.records, entity, record));
  const merged = { ...kept, ...mergedFields(entity, kept, absorbed) };

  const moving = Object.entries(BELONGINGS[entity])
    .map(([noun, selectGroups]) => [(selectGroups(state).get(other.id) ?? NONE).length, noun])
    .flatMap(([count, noun]) => (count ? countOf(count, noun) : []));
  // Duplicates tend to have one name.
  const originOf = (record) =>
    entity === 'contact' ? state.records.exhibition.get(record.exhibitionId)?.name : formatStand(record);

  async function merge() {
    onDismiss();
    const edits = mergeEdits(store.getState().records, entity, survivor, other);
    const message = `Merged ${other[titleField]} into ${survivor[titleField]}`;
    if (await dispatch(save(edits, { message, undoable: true }))) onMerged?.(survivor.id);
  }

  return (
    <Dialog title={`Merge these ${entity}s?`} onDismiss={onDismiss} actions={<Button label="Merge" onPress={merge} />}>
      <Text tone="subtle">Where they differ, the kept one’s details stand and the other’s go into the notes.</Text>
      {pair.map((record) => (
        <ActionRow
          key={record.id}
          icon={record === survivor ? 'radiobox-marked' : 'radiobox-blank'}
          label={joinParts(record === survivor ? 'Kept' : 'Keep instead', originOf(record))}
          detail={record[titleField]}
          onPress={() => setSurvivor(record)}
        />
      ))}
      {Object.keys(fields)
        .filter((name) => isPreviewed(fields[name]) && merged[name] !== fields[name].fallback)
        .map((name) => (
          <Detail key={name} label={fields[name].label} value={inWords(fields[name], merged[name])} />
        ))}
      <Detail label="Comes along" value={moving.join(', ')} />
    </Dialog>
  );
}
