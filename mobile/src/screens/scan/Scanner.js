import { useIsFocused, useNavigation } from '@react-navigation/native';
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

/** Looks for a card by camera or NFC. Any other code leaves the camera running, since a booth is full of them. */
export function Scanner({ exhibitionId, onCard, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [isForeign, setForeign] = useState(false);
  const [isReadingTag, setReadingTag] = useState(false);

  const isFocused = useIsFocused();
  if (!isFocused && (isForeign || isReadingTag)) {
    setForeign(false);
    setReadingTag(false);
  }

  function consider(texts) {
    const card = texts.map(decodeCard).find(Boolean);
    if (card) onCard(card);
    else setForeign(true);
  }

  function readTagTexts(texts) {
    setReadingTag(false);
    consider(texts);
  }

  function startReadingTag() {
    setForeign(false);
    setReadingTag(true);
  }

  return (
    <Page contentStyle={styles.page}>
      {children}
      {isForeign && <Notice tone="error" message="Not a contact card" />}
      <CameraGate mayAsk={isFocused}>
        {/* Some phones switch NFC off while the camera is on. */}
        <Viewfinder isActive={isFocused && !isReadingTag} onCode={(text) => consider([text])} />
        <Text tone="subtle" style={styles.hint}>
          Point the camera at the QR code on someone’s My Card screen.
        </Text>
      </CameraGate>
      <Row wraps style={styles.buttons}>
        <Button
          mode={isForeign ? 'contained' : 'outlined'}
          label="Type it in"
          onPress={() => navigation.navigate('ContactEdit', exhibitionId ? { exhibitionId } : {})}
        />
        <Button mode="outlined" label={READ} onPress={startReadingTag} />
      </Row>
      {isReadingTag && <NfcDialog title={READ} work={readTag} onDone={readTagTexts} onDismiss={() => setReadingTag(false)} />}
    </Page>
  );
}
