import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';
import { LIMITS } from '#common/limits.js';
import { Button } from '#components/Button.js';
import { TextField } from '#components/fields/Field.js';
import { ChoiceChips } from '#components/followUp/ChoiceChips.js';
import { Notice } from '#components/Notice.js';
import { Section } from '#components/Page.js';
import { Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { newId } from '#services/ids.js';
import { handOver } from '#store/commands/reach.js';
import {
  actionToClose,
  readClock,
  selectMessage,
  selectOwnName,
  selectRoutes,
  selectTemplates,
  usualTemplateKey,
} from '#store/commands/write.js';
import { selectWhereabouts } from '#store/indexes/contactFacts.js';
import { showError } from '#store/session/feedback.js';
import { CHANNELS } from './channels.js';
import { StepPage } from './StepPage.js';

// The subject is logged with the text.
const LONGEST_BODY = LIMITS.notesLength - 2 * LIMITS.lineLength;

/** Every way to this contact, copying included, and the one nearest to what was last chosen. */
function chooseRoute(known, wanted) {
  const routes = known.some(({ channel }) => channel === 'copy') ? known : [...known, { channel: 'copy' }];
  const alike = routes.filter(({ channel }) => channel === wanted?.channel);
  return [routes, alike.find(({ address }) => address === wanted.address) ?? alike[0] ?? routes[0]];
}

/** A chip names its address only where a channel has several. */
const routeOptions = (routes) =>
  routes.map(({ channel, address }, value) => {
    const isShared = routes.filter((other) => other.channel === channel).length > 1;
    return { value, label: `${CHANNELS[channel].name}${isShared ? ` ${address}` : ''}` };
  });

/** The message for one person, to be changed and handed to another app. */
export function Compose({ card, writing: { run, change, changeAtOnce, skip }, heading, children }) {
  const { id, contact } = card;
  const isSigned = Boolean(useSelector(selectOwnName));
  const [store, dispatch, navigation] = [useStore(), useDispatch(), useNavigation()];
  const templates = useSelector(selectTemplates);
  const byKey = (wanted) => templates.find(({ key }) => key === wanted);
  const template =
    byKey(run.templateKey) ?? templates.find(({ key }) => run.typed[`${id}/${key}`]) ?? byKey(usualTemplateKey(card));
  const filled = useSelector((state) => selectMessage(state, contact, template), shallowEqual);
  const company = useSelector((state) => selectWhereabouts(state, contact).company);
  const [routes, route] = chooseRoute(selectRoutes(store.getState(), contact), run.via);

  // What was typed over one template is still there after a look at another.
  const typedKey = `${id}/${template.key}`;
  const message = { ...filled, ...run.typed[typedKey] };
  const type = (name) => (text) => change({ typed: { ...run.typed, [typedKey]: { ...run.typed[typedKey], [name]: text } } });

  async function open() {
    const opened = {
      id,
      ...route,
      ...message,
      at: dispatch(readClock()),
      action: actionToClose(card),
      isClosing: true,
      isChasing: true,
    };
    const entryIds = { ...run.entryIds, [id]: newId() };
    // Stored first, since the system may end this app while the other is in front.
    changeAtOnce({ opened, entryIds });
    const { isCopied, failure } = await handOver(route, message);
    if (failure) dispatch(showError(failure));
    if (failure || isCopied) changeAtOnce({ opened: failure ? null : { ...opened, isCopied }, entryIds });
  }

  const { open: label, icon } = CHANNELS[route.channel];
  const editTemplate = (params) => navigation.navigate('TemplateEdit', params);
  return (
    <StepPage
      main={{ label, icon, disabled: !message.body.trim(), onPress: open }}
      other={run.ids.length > 1 && { label: 'Skip', onPress: skip }}
    >
      {heading}
      {!isSigned && (
        <Notice tone="warning" message="Your name is not on My Card yet, so this is unsigned.">
          <Button mode="text" label="Add my name" onPress={() => navigation.navigate('MyCardTab')} />
        </Notice>
      )}
      <Section title={`To ${contact.name}`}>
        <Text tone="subtle">
          {[company, route.address ?? (routes.length === 1 && 'No email, phone or handle yet')].filter(Boolean).join('\n')}
        </Text>
        <ChoiceChips
          label="Send by"
          options={routeOptions(routes)}
          value={routes.indexOf(route)}
          onChange={(index) => change({ via: routes[index] })}
        />
      </Section>
      <Section>
        <ChoiceChips
          label="Template"
          options={templates.map(({ key, name }) => ({ value: key, label: name }))}
          value={template.key}
          onChange={(templateKey) => change({ templateKey })}
        />
        {route.channel === 'mail' && (
          <TextField label="Subject" maxLength={LIMITS.lineLength} value={message.subject} onChangeText={type('subject')} />
        )}
        <TextField
          multiline
          label="Message"
          numberOfLines={14}
          maxLength={LONGEST_BODY}
          value={message.body}
          onChangeText={type('body')}
        />
        <Row wraps>
          <Button
            mode="text"
            icon="pencil-outline"
            label="Edit template"
            onPress={() => editTemplate(template.id ? { id: template.id } : { replaces: template.key })}
          />
          <Button mode="text" icon="plus" label="Add template" onPress={() => editTemplate({})} />
        </Row>
      </Section>
      {children}
    </StepPage>
  );
}
