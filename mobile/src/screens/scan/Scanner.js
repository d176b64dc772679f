import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { decodeCard } from '#common/cards/scannedCard.js';
import { Button } from '#components/Button.js';
import { NfcDialog } from '#components/publicCard/NfcDialog.js';
import { Notice } from '#components/Notice.js';
import { Page } from '#components/Page.js';
import { Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { readTag } from '#services/nfc';
import { makeStyles } from '#theme/index.js';
import { CameraGate } from './CameraGate.js';
import { Viewfinder } from './Viewfinder.js';

const READ = 'Read NFC tag';

const useStyles = makeStyles(() => ({
  page: { flexGrow: 1 },
  hint: { textAlign: 'center' },
  buttons: { justifyContent: 'center' },
}));

/**
 * Looks for a card by camera or NFC. Any other code leaves the camera running, since a booth is full of them.
 * `onTypeIn` gets the text of the last such code. `waiting` stands below, where any number of cards leave the camera in place.
 */
export function Scanner({ onCard, onTypeIn, waiting }) {
  const styles = useStyles();
  const [foreign, setForeign] = useState(null);
  const isForeign = foreign !== null;
  const [isReadingTag, setReadingTag] = useState(false);

  const isFocused = useIsFocused();
  if (!isFocused && (isForeign || isReadingTag)) {
    setForeign(null);
    setReadingTag(false);
  }

  function consider(texts) {
    const card = texts.map(decodeCard).find(Boolean);
    if (card) onCard(card);
    else setForeign(texts.join('\n'));
  }

  function readTagTexts(texts) {
    setReadingTag(false);
    consider(texts);
  }

  function typeIn() {
    setForeign(null);
    onTypeIn(foreign);
  }

  function startReadingTag() {
    setForeign(null);
    setReadingTag(true);
  }

  return (
    <Page contentStyle={styles.page}>
      {isForeign && <Notice tone="error" message="Not a contact card" />}
      <CameraGate mayAsk={isFocused}>
        {/* Some phones switch NFC off while the camera is on. */}
        <Viewfinder isActive={isFocused && !isReadingTag} onCode={(text) => consider([text])} />
        <Text tone="subtle" style={styles.hint}>
          Point the camera at the QR code on someone’s My Card screen.
        </Text>
      </CameraGate>
      <Row wraps style={styles.buttons}>
        <Button mode={isForeign ? 'contained' : 'outlined'} label="Type it in" onPress={typeIn} />
        <Button mode="outlined" label={READ} onPress={startReadingTag} />
      </Row>
      {waiting}
      {isReadingTag && <NfcDialog title={READ} work={readTag} onDone={readTagTexts} onDismiss={() => setReadingTag(false)} />}
    </Page>
  );
}
