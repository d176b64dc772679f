import { useState } from 'react';
import { checkBytes } from '#common/input/importing/refusals.js';
import { AboveKeyboard } from '#components/AboveKeyboard.js';
import { Button } from '#components/Button.js';
import { TextField } from '#components/fields/Field.js';
import { Notice } from '#components/Notice.js';
import { Page, Section } from '#components/Page.js';
import { Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { pickFile } from '#services/pickFile';
import { describeFailure } from './usePreview.js';

// More than this is not put into the box, where laying it out would stall the screen.
const LONGEST_IN_BOX = 100_000;

/** Calls `onChoose` with a file's `{ name, bytes }`, or with pasted `{ name, text }`. */
export function ChooseInput({ pasted, onChoose }) {
  const [problem, setProblem] = useState(null);
  const chooseText = (text) => onChoose({ name: 'Pasted rows', text });
  function chooseFile() {
    setProblem(null);
    pickFile(checkBytes).then(onChoose, (error) => setProblem(describeFailure(error)));
  }
  return (
    <AboveKeyboard>
      <Page>
        <Section title="From a file">
          <Text>
            An exhibitor list, an address book or an export of this app: CSV, TSV, Excel (.xlsx), vCard or ZIP. It is read on this
            device, and you see it before anything is saved.
          </Text>
          {problem && <Notice tone="error" message={problem} />}
          <Row wraps>
            <Button icon="file-outline" label="Choose a file" onPress={chooseFile} />
          </Row>
        </Section>
        <Section title="Or paste rows">
          <TextField
            multiline
            label="Rows"
            hint="Copy them from a spreadsheet or a web page, with the header if there is one."
            autoCorrect={false}
            autoCapitalize="none"
            numberOfLines={6}
            value={pasted.text}
            onChangeText={(text) => (text.length > LONGEST_IN_BOX ? chooseText(text) : pasted.setText(text))}
          />
          <Row wraps>
            <Button
              mode="contained-tonal"
              label="Preview"
              disabled={!pasted.text.trim()}
              onPress={() => chooseText(pasted.text)}
            />
            {pasted.text ? <Button mode="text" label="Clear" onPress={() => pasted.setText('')} /> : null}
          </Row>
        </Section>
      </Page>
    </AboveKeyboard>
  );
}
