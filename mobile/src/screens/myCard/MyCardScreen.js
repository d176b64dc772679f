import { useEffect } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { approvedFields, CARD_KEYS, encodeCard } from '#common/cards/publicCard.js';
import { makeToken } from '#common/cards/token.js';
import { AboveKeyboard } from '#components/AboveKeyboard.js';
import { CardDetails } from '#components/publicCard/CardDetails.js';
import { Page, Section } from '#components/Page.js';
import { Text } from '#components/Text.js';
import { giveCardASecret } from '#store/commands/ownCard.js';
import { selectOwnCard } from '#store/records/ownCard.js';
import { selectUser } from '#store/session/slice.js';
import { makeStyles } from '#theme/index.js';
import { CardCode } from './CardCode.js';
import { CardField } from './CardField.js';
import { TagSection } from './TagSection.js';

const useStyles = makeStyles(({ size, space }) => ({
  face: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignItems: 'center', gap: space.lg },
  preview: { flexGrow: 1, flexShrink: 1, flexBasis: size.qrCode },
}));

export function MyCardScreen() {
  const styles = useStyles();
  const card = useSelector(selectOwnCard);
  const { cardToken } = useSelector(selectUser);
  const fields = approvedFields(card.values, card.visibleKeys);
  const payload = encodeCard(makeToken(cardToken, card), fields);
  const dispatch = useDispatch();
  useEffect(() => dispatch(giveCardASecret()), [card, dispatch]);
  return (
    <AboveKeyboard>
      <Page>
        <Section title="What others get">
          <View style={styles.face}>
            <CardCode payload={payload} />
            <View style={styles.preview}>
              {Object.keys(fields).length ? (
                <CardDetails fields={fields} />
              ) : (
                <Text tone="subtle">Your card is empty. Fill in your name below, and switch on what you want to share.</Text>
              )}
            </View>
          </View>
        </Section>
        <Section title="Fields">
          <Text tone="subtle">
            A field that is off stays on this device. Copies already scanned remain with their recipients.
          </Text>
          {CARD_KEYS.map((name) => (
            <CardField key={name} card={card} name={name} />
          ))}
        </Section>
        <TagSection payload={payload} />
      </Page>
    </AboveKeyboard>
  );
}
