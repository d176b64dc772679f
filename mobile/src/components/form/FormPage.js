import { useNavigation } from '@react-navigation/native';
import { Children, useDeferredValue, useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { ENTITIES } from '#common/records/entities.js';
import { makeStyles } from '#theme/index.js';
import { AboveKeyboard } from '../AboveKeyboard.js';
import { Button } from '../Button.js';
import { MissingRecord } from '../EmptyState.js';
import { Notice } from '../Notice.js';
import { Page } from '../Page.js';
import { Row } from '../Row.js';
import { SyncNotice } from '../sync/SyncNotice.js';
import { Text } from '../Text.js';
import { DeleteFromForm } from './DeleteRecord.js';
import { DraftNotice, LostAnchorNotice } from './formNotices.js';
import { anchorsOf } from './formParts.js';

// The second half of a double tap lands on the next form's buttons.
const DOUBLE_TAP_MS = 500;

const useStyles = makeStyles(({ colors, column, size, space }) => ({
  bar: { borderTopWidth: size.line, borderTopColor: colors.border, backgroundColor: colors.background },
  buttons: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
  problem: { ...column, paddingHorizontal: space.lg, paddingTop: space.sm },
  button: { flexGrow: 1 },
  label: { marginHorizontal: space.sm },
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: size.halfField, minWidth: 0 },
}));

/** `useForm` redraws its component as soon as it has mounted. Here that spares the fields. */
function FormScope({ fields, children }) {
  useForm({ formControl: fields });
  return <FormProvider {...fields}>{children}</FormProvider>;
}

const AfterFirstPaint = ({ children }) => useDeferredValue(true, false) && children;

function SaveBar({ actions, isBlocked, skipsSave, onPress }) {
  const styles = useStyles();
  // The field itself may be scrolled out of sight.
  const badFields = Object.entries(useFormState().errors).flatMap(([entity, errors]) =>
    Object.keys(errors).map((name) => ENTITIES[entity].fields[name].label),
  );
  return (
    <View style={styles.bar}>
      {badFields.length > 0 && (
        <Text variant="caption" tone="error" style={styles.problem}>{`To save, check: ${badFields.join(', ')}`}</Text>
      )}
      <Row wraps style={styles.buttons}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            label={action.label}
            mode={index === actions.length - 1 ? 'contained' : 'contained-tonal'}
            disabled={(badFields.length > 0 || isBlocked) && !skipsSave(action)}
            style={styles.button}
            labelStyle={styles.label}
            onPress={() => onPress(action)}
          />
        ))}
      </Row>
    </View>
  );
}

/**
 * A form from `useRecordForm`, with Save above the keyboard. Its first section is drawn first, so that typing need not wait.
 * `nextSteps` are more buttons that save, as `{ label, go(edits), canSkip }`. With `canSkip`, an empty or blocked
 * form goes on unsaved. `afterSave` is such a step for Save itself, which otherwise goes back. `onSaved` hears of every save.
 * `notice` stands above a new record's fields.
 */
export function FormPage({
  form,
  toEdits = Object.values,
  onSaved,
  afterSave,
  nextSteps = [],
  isBlocked = false,
  notice,
  children,
}) {
  const navigation = useNavigation();
  const [openedAt] = useState(Date.now);
  const { attachPage } = form;
  if (form.isMissing) return <MissingRecord noun={form.entity} />;

  const [firstSection, ...otherSections] = Children.toArray(children);
  const anchors = form.isNew ? anchorsOf(form.entity) : [];
  const saveAndGo = ({ go = () => navigation.goBack() }) =>
    form.submit(toEdits, (edits) => {
      onSaved?.(edits);
      go(edits);
    });

  const skipsSave = (step) => step.canSkip && (isBlocked || !form.hasInput());

  function take(step) {
    if (!skipsSave(step)) saveAndGo(step);
    else if (Date.now() - openedAt > DOUBLE_TAP_MS) step.go(form.readEdits());
  }

  return (
    <FormScope fields={form.fields}>
      <AboveKeyboard>
        <Page ref={attachPage}>
          {form.draftNote && <DraftNotice form={form} />}
          {anchors.map((anchor) => (
            <LostAnchorNotice key={anchor.field} entity={form.entity} anchor={anchor} />
          ))}
          {form.wasDeleted && <Notice tone="warning" message={`This ${form.entity} has been deleted. Saving brings it back.`} />}
          {form.isNew ? notice : <SyncNotice entity={form.entity} id={form.id} />}
          {firstSection}
          <AfterFirstPaint>
            {otherSections}
            {!form.isNew && !form.wasDeleted && <DeleteFromForm form={form} />}
          </AfterFirstPaint>
        </Page>
        <SaveBar
          actions={[{ label: 'Save', ...afterSave }, ...nextSteps]}
          isBlocked={isBlocked}
          skipsSave={skipsSave}
          onPress={take}
        />
      </AboveKeyboard>
    </FormScope>
  );
}

/** Fields side by side, for as long as they fit. */
export function SideBySide({ children }) {
  const styles = useStyles();
  return (
    <Row wraps style={styles.pair}>
      {children.map((child, index) => (
        <View key={index} style={styles.half}>
          {child}
        </View>
      ))}
    </Row>
  );
}
