import { useState } from 'react';
import { COMMON_TAGS, sizeOnTag } from '#common/cards/publicCard.js';
import { Badge } from '#components/Badge.js';
import { Button } from '#components/Button.js';
import { NfcDialog } from '#components/publicCard/NfcDialog.js';
import { Section } from '#components/Page.js';
import { Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { writeTag } from '#services/nfc';

const WRITE = 'Write to NFC tag';
const FITS = { tone: 'success', icon: 'check', verdict: 'fits' };
const TOO_SMALL = { tone: 'neutral', icon: 'close', verdict: 'too small' };

export function TagSection({ payload }) {
  const [isWriting, setWriting] = useState(false);
  const needed = sizeOnTag(payload.length);
  return (
    <Section title="NFC tag">
      <Text>
        Your card is {payload.length} bytes, and takes {needed} on a tag.
      </Text>
      <Row wraps>
        {COMMON_TAGS.map(({ name, bytes }) => {
          const { verdict, ...look } = needed <= bytes ? FITS : TOO_SMALL;
          return <Badge key={name} {...look} label={`${name}, ${bytes} bytes: ${verdict}`} />;
        })}
      </Row>
      <Text tone="subtle">A tag keeps what was written on it. After switching a field off, write the tag again.</Text>
      <Button mode="contained-tonal" icon="nfc" label={WRITE} onPress={() => setWriting(true)} />
      {isWriting && (
        <NfcDialog
          // A card that changes while the phone waits for a tag starts the wait again, so that the older one is never written.
          key={payload}
          title={WRITE}
          work={(options) => writeTag(payload, options)}
          success="Your card is on the tag."
          onDismiss={() => setWriting(false)}
        />
      )}
    </Section>
  );
}
