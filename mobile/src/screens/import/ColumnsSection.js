import { useState } from 'react';
import { Button } from '#components/Button.js';
import { SelectField } from '#components/fields/SelectField';
import { Toggle } from '#components/fields/Toggle.js';
import { Notice } from '#components/Notice.js';
import { Section } from '#components/Page.js';
import { Text } from '#components/Text.js';

const NO_HEADER = 'The headings are missing or unclear. Check what each column means.';

const nameOf = ({ header, index }) => header || `Column ${index + 1}`;

function Summary({ columns, meanings }) {
  const groups = { 'Read into fields': [], 'Kept in the notes': [], 'Left out': [] };
  for (const column of columns) {
    const group = { extra: 'Kept in the notes', skip: 'Left out' }[meanings[column.index]] ?? 'Read into fields';
    groups[group].push(nameOf(column));
  }
  return Object.entries(groups).map(
    ([title, names]) =>
      names.length > 0 && (
        <Text key={title} tone="subtle">
          <Text variant="strong">{`${title}: `}</Text>
          {names.join(', ')}
        </Text>
      ),
  );
}

/** The meaning of each column that holds something. */
export function ColumnsSection({ formats, preview: { columns, choices, isHeaderKnown, hasHeader }, chosen, choose }) {
  const [isOpened, setOpened] = useState(false);
  const isOpen = isOpened || !isHeaderKnown;
  const options = Object.entries(formats.MEANINGS[choices.entity]).map(([value, { label }]) => ({ value, label }));
  return (
    <Section title="Columns" action={!isOpen && <Button mode="text" label="Change columns" onPress={() => setOpened(true)} />}>
      {!isHeaderKnown && (
        <>
          <Notice tone="warning" message={NO_HEADER} />
          <Toggle
            label="The first row is a header"
            isOn={chosen.startsWithHeader ?? hasHeader}
            onChange={(startsWithHeader) => choose({ startsWithHeader })}
          />
        </>
      )}
      {isOpen ? (
        columns.map((column) => (
          <SelectField
            key={column.index}
            label={nameOf(column)}
            hint={`Such as “${column.example}”`}
            value={chosen.meanings?.[column.index] ?? choices.meanings[column.index]}
            options={options}
            onChange={(meaning) => choose({ meanings: { ...chosen.meanings, [column.index]: meaning } })}
          />
        ))
      ) : (
        <Summary columns={columns} meanings={choices.meanings} />
      )}
    </Section>
  );
}
