import { useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { createFormControl } from 'react-hook-form';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { ENTITIES } from '#common/records/entities.js';
import { newId } from '#services/ids.js';
import { noteOpenForm, save } from '#store/commands/save.js';
import { showToast } from '#store/session/feedback.js';
import { badlyTyped, changedValues, isTouched, mapValues, openPart, resolveForm, toEdit } from './formParts.js';
import { draftKeyOf, useDraft } from './useDraft.js';
import { useHandOver } from './useHandOver.js';

// Long enough not to scold an email address that is still being typed.
const ERROR_DELAY_MS = 600;

const DRAFT_NOTE = 'What you typed earlier is back. It has not been saved yet.';

const touchedEntities = (parts, values) => Object.keys(parts).filter((entity) => isTouched(parts[entity], values[entity]));

function draftOf(route, parts, values) {
  const touched = touchedEntities(parts, values);
  if (!touched.length) return null;
  const [entity] = Object.keys(parts);
  const kept = Object.fromEntries([entity, ...touched].map((name) => [name, parts[name]]));
  return {
    route: { name: route.name, params: route.params },
    entity,
    title: values[entity][ENTITIES[entity].titleField],
    parts: mapValues(kept, (part, name) => ({
      id: part.id,
      original: part.original,
      typed: part.original ? changedValues(part, values[name]) : values[name],
    })),
  };
}

/**
 * The state of a form that adds or edits records, with its draft.
 *
 * `describeParts(state)` is called once, and gives `{ [entity]: { id, defaults, extras } }`: the record to edit, or else the
 * fields that a new one starts with, and any values of the form's own, which may be a function of the record.
 * The first entity is the form's subject.
 */
export function useRecordForm(describeParts) {
  const route = useRoute();
  const dispatch = useDispatch();
  const store = useStore();
  const draftKey = draftKeyOf(route);
  const [restored, setRestored] = useState(() => store.getState().drafts.get(draftKey));
  const [parts, setParts] = useState(() => {
    const state = store.getState();
    return mapValues(describeParts(state), (part, entity) => openPart(entity, part, state.records, state.drafts.get(draftKey)));
  });
  const resolver = (values) => resolveForm(values, parts, store.getState().records);
  const [{ formControl: fields }] = useState(() =>
    createFormControl({
      defaultValues: mapValues(parts, ({ typed }) => typed),
      resolver,
      mode: 'onChange',
      delayError: ERROR_DELAY_MS,
    }),
  );
  const draft = useDraft(draftKey);
  const isClosing = useRef(false);
  const page = useRef(null);

  useEffect(
    () =>
      fields.subscribe({
        formState: { values: true },
        callback: () => isClosing.current || draft.note(() => draftOf(route, parts, fields.getValues())),
      }),
    [draft, fields, parts, route],
  );

  useEffect(() => void (restored && fields.trigger(badlyTyped(fields.getValues(), parts))), [fields, restored, parts]);

  useEffect(() => dispatch(noteOpenForm(Object.values(parts).flatMap(({ original }) => original?.id ?? []))), [dispatch, parts]);

  const hasInput = useCallback(() => touchedEntities(parts, fields.getValues()).length > 0, [fields, parts]);
  useEffect(
    () => () => {
      if (!isClosing.current && hasInput()) dispatch(showToast('Not saved yet. What you typed is kept as a draft.'));
    },
    [dispatch, hasInput],
  );

  /** Saves the edits once, however often it is tapped, and resolves with whether this call did. */
  async function commit(edits, message) {
    if (isClosing.current) return false;
    isClosing.current = true;
    draft.flush();
    isClosing.current = await dispatch(save(edits, { message, draftKey }));
    return isClosing.current;
  }

  const [entity, subject] = Object.entries(parts)[0];
  useHandOver({
    draftKey,
    entity,
    subject,
    flush: draft.flush,
    ownDraft: () => draftOf(route, parts, fields.getValues()),
    close: () => !isClosing.current && (isClosing.current = true),
  });
  const isStored = useSelector((state) => !subject.original || state.records[entity].has(subject.id));
  const readEdits = () => mapValues(parts, (part, name) => toEdit(name, part, fields.getValues(name), store.getState().records));
  return {
    fields,
    entity,
    id: subject.id,
    isNew: !subject.original,
    isMissing: subject.isMissing,
    wasDeleted: !isStored,
    draftNote: restored && (restored.note ?? DRAFT_NOTE),
    attachPage: (scroller) => void (page.current = scroller),
    scrollToTop: () => page.current?.scrollTo({ y: 0 }),
    hasInput,
    readEdits,
    commit,
    originalOf: (name) => parts[name].original,
    initialOf: (name) => parts[name].initial,
    isTouched: (name) => isTouched(parts[name], fields.getValues(name)),

    /** `toEdits` gets each part's edit by entity, and gives those to save. `onSaved` runs after the commit. */
    async submit(toEdits, onSaved) {
      // Not through `handleSubmit`, which redraws every field before a good form is saved.
      if (Object.keys(resolver(fields.getValues()).errors).length) return fields.trigger(undefined, { shouldFocus: true });
      const edits = readEdits();
      if (await commit(toEdits(edits), `${ENTITIES[entity].label} saved`)) onSaved(edits);
    },

    discardDraft() {
      fields.reset(mapValues(parts, ({ initial }) => initial));
      draft.note(() => null);
      draft.flush();
      setRestored(null);
      // What points at the discarded record must not reach the next one typed here.
      setParts(mapValues(parts, (part) => (part.original ? part : { ...part, id: newId() })));
    },
  };
}
