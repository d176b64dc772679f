// Where to turn for what the app cannot do itself. The server's operator sets the addresses.
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { askAboutServer } from '#store/session/auth.js';
import { showError } from '#store/session/feedback.js';
import { Button } from '../Button.js';
import { Row } from '../Row.js';
import { Text } from '../Text.js';

/** Gives `{ plansUrl, whom }`: the web page for plans if there is one, and whom to ask. */
export function useOperator(server) {
  const dispatch = useDispatch();
  const [{ plansUrl, contact }, setAbout] = useState({});
  useEffect(() => void (server && dispatch(askAboutServer(server)).then(setAbout)), [dispatch, server]);
  return { plansUrl: /^https?:\/\//i.test(plansUrl) ? plansUrl : null, whom: contact ?? 'whoever runs this server' };
}

export function PlanHelp() {
  const dispatch = useDispatch();
  const { plansUrl, whom } = useOperator(useSelector((state) => state.session.server));
  if (!plansUrl) return <Text tone="subtle" selectable>{`Plans are managed on the web. To change yours, ask ${whom}.`}</Text>;
  // expo-linking would leave the app for the page, where this opens a new tab.
  const open = () => Linking.openURL(plansUrl).catch(() => dispatch(showError(`Open ${plansUrl} in a browser.`)));
  return (
    <>
      <Text tone="subtle">Plans are managed on the web.</Text>
      <Row wraps>
        <Button mode="outlined" icon="open-in-new" label="Manage plan" onPress={open} />
      </Row>
    </>
  );
}
