import { useHeaderHeight } from '@react-navigation/elements';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { approvedFields, CARD_KEYS, encodeCard } from '#common/cards/publicCard.js';
import { CardDetails } from '#components/publicCard/CardDetails.js';
import { Page, Section } from '#components/Page.js';
import { Text } from '#components/Text.js';
import { selectOwnCard } from '#store/records/ownCard.js';
import { selectUser } from '#store/session/slice.js';
import { makeStyles } from '#theme/index.js';
import { CardCode } from './CardCode.js';
import { CardField } from './CardField.js';
import { TagSection } from './TagSection.js';

const useStyles = makeStyles(({ size, space }) => ({
  screen: { flex: 1 },
  face: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignItems: 'center', gap: space.lg },
  preview: { flexGrow: 1, flexShrink: 1, flexBasis: size.qrCode },
}));

export function MyCardScreen() {
  const styles = useStyles();
  const card = useSelector(selectOwnCard);
  const { cardToken } = useSelector(selectUser);
  const fields = approvedFields(card.values, card.visibleKeys);
  const payload = encodeCard(cardToken, fields);
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={useHeaderHeight()} style={styles.screen}>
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
    </KeyboardAvoidingView>
  );
}
