import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { linkEdit, removing } from '#common/records/edits.js';
import { save } from '#store/commands/save.js';
import { NONE, selectAll, selectLinksByContact, selectLinksByProduct, useGroup } from '#store/records/selectors.js';
import { Button, IconButton } from '../Button.js';
import { RecordPicker } from './RecordPicker.js';
import { RelatedRecords } from './RelatedRecords.js';

const SIDES = {
  contact: {
    other: 'product',
    title: 'Linked products',
    selectLinks: selectLinksByContact,
    toLink: (own, other) => linkEdit(own, other),
  },
  product: {
    other: 'contact',
    title: 'Linked contacts',
    selectLinks: selectLinksByProduct,
    toLink: (own, other) => linkEdit(other, own),
  },
};

const boothOf = (record) => record.exhibitorId ?? record.supplierExhibitorId;

/** The same booth first, then the same show, the newest first in each. */
function nearestFirst(candidates, record) {
  const groups = [[], [], []];
  for (const candidate of candidates.reverse()) {
    const isSameBooth = boothOf(record) && boothOf(candidate) === boothOf(record);
    groups[isSameBooth ? 0 : 1 + Number(candidate.exhibitionId !== record.exhibitionId)].push(candidate);
  }
  return groups.flat();
}

/** A contact's products or a product's contacts, to open, link and unlink. */
export function LinkedRecords({ entity, record }) {
  const { other, title, selectLinks, toLink } = SIDES[entity];
  const dispatch = useDispatch();
  const links = useGroup(selectLinks, record.id);
  const others = useSelector(selectAll(other));
  const [isPicking, setPicking] = useState(false);

  const otherEnd = `${other}Id`;
  const linked = useMemo(
    () => [...new Set(links.flatMap((link) => others.get(link[otherEnd]) ?? []))],
    [links, otherEnd, others],
  );
  const candidates = useMemo(
    () =>
      isPicking
        ? nearestFirst(
            [...others.values()].filter((candidate) => !linked.includes(candidate)),
            record,
          )
        : NONE,
    [isPicking, linked, others, record],
  );

  function link(chosen) {
    setPicking(false);
    dispatch(save([toLink(record.id, chosen.id)], { message: `Linked to ${chosen.name}`, undoable: true }));
  }

  function unlink(chosen) {
    const edits = links.filter((one) => one[otherEnd] === chosen.id).map((one) => removing('contactProduct', one));
    dispatch(save(edits, { message: `Unlinked from ${chosen.name}`, undoable: true }));
  }

  return (
    <>
      <RelatedRecords
        title={title}
        entity={other}
        records={linked}
        emptyText={`No ${other} is linked yet.`}
        action={<Button mode="text" icon="link-variant" label={`Link ${other}`} onPress={() => setPicking(true)} />}
        renderAside={(one) => <IconButton icon="link-variant-off" label={`Unlink ${one.name}`} onPress={() => unlink(one)} />}
      />
      {isPicking && (
        <RecordPicker
          entity={other}
          title={`Link a ${other}`}
          candidates={candidates}
          onPick={link}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
}
