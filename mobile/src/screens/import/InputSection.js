import { Button } from '#components/Button.js';
import { SelectField } from '#components/fields/SelectField';
import { Notice } from '#components/Notice.js';
import { Section } from '#components/Page.js';
import { Text } from '#components/Text.js';
import { countOf } from '#words/format.js';

export function InputSection({ input, formats, encoding, preview, error, choose, onChangeEncoding, onChangeInput }) {
  const { above = [], sheetNames = [] } = preview ?? {};
  const encodings = encoding && Object.entries({ [encoding]: encoding, ...formats.ENCODINGS });
  return (
    <Section title={input.name} action={<Button mode="text" label="Change" disabled={!onChangeInput} onPress={onChangeInput} />}>
      {error && <Notice tone="error" message={error} />}
      {encoding && (
        <SelectField
          label="Encoding"
          value={encoding}
          options={encodings.map(([value, label]) => ({ value, label }))}
          hint={preview?.unusualText && `Reads as “${preview.unusualText}”. If that looks wrong, choose another encoding.`}
          onChange={onChangeEncoding}
        />
      )}
      {sheetNames.length > 1 && (
        <SelectField
          label="Sheet"
          value={preview.choices.sheet}
          options={sheetNames.map((value) => ({ value, label: value }))}
          hint={`This file has ${sheetNames.length} sheets. One is imported at a time.`}
          onChange={(sheet) => choose({ sheet, meanings: {} })}
        />
      )}
      {above.length > 0 && (
        <Text
          tone="subtle"
          numberOfLines={3}
        >{`Left out, above the header: ${countOf(above.length, 'line')}, “${above[0]}”`}</Text>
      )}
      {preview && !preview.choices && (
        <Text>An export of this app, with its shows, exhibitors, contacts, history and products.</Text>
      )}
    </Section>
  );
}
