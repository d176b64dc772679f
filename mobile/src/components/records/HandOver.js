import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { loadFileFormats } from '#services/loadFileFormats.js';
import { copyAsTable, shareAsCsv, shareAsVCard } from '#store/commands/handOver.js';
import { countOf } from '#words/format.js';
import { ActionRow } from '../ActionRow.js';
import { IconButton } from '../Button.js';
import { Dialog } from '../Dialog.js';
import { Text } from '../Text.js';

const CONTENTS = {
  contact: 'Each row has the person’s details, follow-up, products and prices, and your notes.',
  exhibitor: 'Each row has the booth, its people, products and prices, and your notes.',
  product: 'Each row has the supplier, price, MOQ and interest level, and your notes.',
};

/** Copies or shares the contacts, exhibitors or products with these `ids`, in that order. `title` names the file. */
export function HandOverDialog({ entity, ids, title = `${entity}s`, onDismiss }) {
  const dispatch = useDispatch();
  // Safari lets a page copy only right after a tap, which leaves no time to load.
  useEffect(() => void loadFileFormats().catch(() => {}), []);
  const doing = (command) => () => {
    dispatch(command(entity, ids, title));
    onDismiss();
  };
  return (
    <Dialog title={`Share ${countOf(ids.length, entity)}`} onDismiss={onDismiss}>
      <Text tone="subtle">{CONTENTS[entity]}</Text>
      <ActionRow icon="content-copy" label="Copy as a table" onPress={doing(copyAsTable)} />
      <ActionRow icon="file-delimited-outline" label="Share as CSV" onPress={doing(shareAsCsv)} />
    </Dialog>
  );
}

/** Hands over `records` as they stand at the tap. */
export function HandOverButton({ entity, records, title }) {
  const [ids, setIds] = useState(null);
  if (!records.length) return null;
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label={`Share these ${entity}s`}
        onPress={() => setIds(records.map(({ id }) => id))}
      />
      {ids && <HandOverDialog entity={entity} ids={ids} title={title} onDismiss={() => setIds(null)} />}
    </>
  );
}

export function ShareVCardRow({ contact }) {
  const dispatch = useDispatch();
  return <ActionRow icon="share-variant-outline" label="Share as vCard" onPress={() => dispatch(shareAsVCard(contact))} />;
}
