import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { withSwitch, withValue } from '#common/cards/ownCard.js';
import { validateOwnCard } from '#common/cards/publicCard.js';
import { isEmail } from '#common/cards/scannedCard.js';
import { CARD_LABELS } from '#components/publicCard/CardDetails.js';
import { TextField } from '#components/fields/Field.js';
import { PROPER_NAME, VERBATIM } from '#components/form/inputs.js';
import { Fill, Row } from '#components/Row.js';
import { Toggle } from '#components/fields/Toggle.js';
import { changeCard } from '#store/commands/ownCard.js';
import { makeStyles } from '#theme/index.js';

const KEYBOARDS = {
  name: { ...PROPER_NAME, autoComplete: 'name' },
  company: PROPER_NAME,
  role: PROPER_NAME,
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  handle: VERBATIM,
  website: { ...VERBATIM, inputMode: 'url' },
};

const useStyles = makeStyles(({ space }) => ({
  row: { alignItems: 'flex-start', gap: space.md },
  toggle: { marginTop: space.sm },
}));

/** One value with its toggle. Each keystroke is saved, and the box keeps its own text until it is left and that text is stored. */
export function CardField({ card, name }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const [typed, setTyped] = useState(null);
  const [refusal, setRefusal] = useState(null);
  const lastSave = useRef(null);
  const stored = card.values[name] ?? '';

  function type(text) {
    const { errors } = validateOwnCard(withValue(card, name, text));
    setTyped(text);
    setRefusal(errors && `Not saved. ${Object.values(errors)[0]}`);
    lastSave.current = !errors && dispatch(changeCard((present) => withValue(present, name, text)));
  }

  async function leave() {
    const saving = lastSave.current;
    if ((await saving) && saving === lastSave.current) setTyped(null);
  }

  const isBadEmail = name === 'email' && typed === null && stored && !isEmail(stored);
  return (
    <Row style={styles.row}>
      <Fill>
        <TextField
          label={CARD_LABELS[name]}
          value={typed ?? stored}
          error={refusal || (isBadEmail && 'This is not an email address like name@example.com.')}
          onChangeText={type}
          onBlur={leave}
          {...KEYBOARDS[name]}
        />
      </Fill>
      <View style={styles.toggle}>
        <Toggle
          label={`Show ${CARD_LABELS[name].toLowerCase()}`}
          showsLabel={false}
          isOn={card.visibleKeys.includes(name)}
          onChange={(isOn) => dispatch(changeCard((present) => withSwitch(present, name, isOn)))}
        />
      </View>
    </Row>
  );
}
