import { Dialog } from '#components/Dialog.js';
import { Fill, Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { Badge } from '#components/Badge.js';

const KEYS = [
  ['Go from card to card', 'Arrows'],
  ['Open the contact', 'Enter'],
  ['Move to New, Contacted, In Talks, Won or Dormant', '1 to 5'],
  ['Carry the card a column over', 'Shift Left or Right'],
  ['Log contact', 'L'],
  ['Done', 'D'],
  ['Write', 'W'],
  ['Note an answer', 'A'],
  ['Add a next step', 'N'],
  ['Snooze', 'S'],
  ['Tag', 'T'],
  ['Call, email or copy the handle', 'M'],
  ['Select the card', 'X'],
  ['Select its column', 'Ctrl A'],
  ['Undo', 'Ctrl Z'],
  ['Search', '/'],
  ['Filters', 'F'],
];

export const KeysDialog = ({ onClose }) => (
  <Dialog title="Keyboard shortcuts" dismissLabel="Close" onDismiss={onClose}>
    {KEYS.map(([meaning, keys]) => (
      <Row key={keys}>
        <Fill>
          <Text>{meaning}</Text>
        </Fill>
        <Badge label={keys} />
      </Row>
    ))}
  </Dialog>
);
