import { useHeaderHeight } from '@react-navigation/elements';
import { useNavigation } from '@react-navigation/native';
import { FormProvider, useFormState } from 'react-hook-form';
import { KeyboardAvoidingView, View } from 'react-native';
import { makeStyles } from '../../theme/index.js';
import { Button } from '../Button.js';
import { MissingRecord } from '../EmptyState.js';
import { Notice } from '../Notice.js';
import { Page } from '../Page.js';
import { Row } from '../Row.js';
import { SyncNotice } from '../SyncNotice.js';
import { DeleteFromForm } from './DeleteRecord.js';

const useStyles = makeStyles(({ colors, column, size, space }) => ({
  screen: { flex: 1 },
  bar: { borderTopWidth: size.line, borderTopColor: colors.border, backgroundColor: colors.background },
  buttons: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
  button: { flexGrow: 1 },
  label: { marginHorizontal: space.sm },
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: size.halfField, minWidth: 0 },
}));

function SaveBar({ actions, isBlocked, onPress }) {
  const styles = useStyles();
  const hasErrors = Object.keys(useFormState().errors).length > 0;
  return (
    <View style={styles.bar}>
      <Row wraps style={styles.buttons}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            label={action.label}
            mode={index === actions.length - 1 ? 'contained' : 'contained-tonal'}
            disabled={hasErrors || isBlocked}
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
 * A form from `useRecordForm`, with Save above the keyboard.
 * `nextSteps` are more buttons that save, as `{ label, screen, params(edits) }`. `afterSave` is such a step for Save itself,
 * which otherwise goes back. `onSaved` hears of every save.
 */
export function FormPage({ form, toEdits = Object.values, onSaved, afterSave, nextSteps = [], isBlocked = false, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const headerHeight = useHeaderHeight();
  if (form.isMissing) return <MissingRecord noun={form.entity} />;

  const saveAndGo = ({ screen, params }) =>
    form.submit(toEdits, (edits) => {
      onSaved?.(edits);
      if (screen) navigation.replace(screen, params(edits));
      else navigation.goBack();
    });

  return (
    <FormProvider {...form.fields}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.screen}>
        <Page>
          {form.isRestored && (
            <Notice icon="file-restore-outline" message="What you typed earlier is back. It has not been saved yet.">
              <Button mode="text" label="Discard draft" onPress={form.discardDraft} />
            </Notice>
          )}
          {!form.isNew && <SyncNotice entity={form.entity} id={form.id} />}
          {children}
          {!form.isNew && <DeleteFromForm form={form} />}
        </Page>
        <SaveBar actions={[{ label: 'Save', ...afterSave }, ...nextSteps]} isBlocked={isBlocked} onPress={saveAndGo} />
      </KeyboardAvoidingView>
    </FormProvider>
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
