import { getStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Button } from '#components/Button.js';
import { TextField } from '#components/fields/Field.js';
import { VERBATIM } from '#components/form/inputs.js';
import { Row } from '#components/Row.js';
import { makeStyles } from '#theme/index.js';
import { detailsToFill } from './pastedDetails.js';

const useStyles = makeStyles(() => ({ buttons: { justifyContent: 'flex-end' } }));

/** A box for the text of a paper card or a signature, which then fills the contact form. It starts with what was copied. */
export function PasteDetails({ prefilledCompany, onDone }) {
  const styles = useStyles();
  const { getValues, setValue } = useFormContext();
  const { value, onChange } = useController({ name: 'contact.pasted' }).field;
  const [error, setError] = useState(null);

  useEffect(() => {
    let isOpen = true;
    // Where the clipboard is refused, the user pastes into the box.
    const offer = (text) => isOpen && !getValues('contact.pasted') && setValue('contact.pasted', text);
    getStringAsync().then(offer, () => {});
    return () => void (isOpen = false);
  }, [getValues, setValue]);

  function close() {
    onChange('');
    onDone();
  }

  function fill(values) {
    for (const [name, filled] of Object.entries(values)) setValue(`contact.${name}`, filled, { shouldValidate: true });
    close();
  }

  const read = () => detailsToFill(value, getValues('contact'), prefilledCompany).then(fill, ({ message }) => setError(message));
  return (
    <>
      <TextField
        label="Card or signature"
        hint="Paste the text that your phone’s camera reads from a paper card, or a mail signature."
        error={error}
        value={value}
        onChangeText={onChange}
        multiline
        autoFocus
        {...VERBATIM}
      />
      <Row wraps style={styles.buttons}>
        <Button mode="text" label="Cancel" onPress={close} />
        <Button mode="contained-tonal" label="Fill in" disabled={!value.trim()} onPress={read} />
      </Row>
    </>
  );
}
