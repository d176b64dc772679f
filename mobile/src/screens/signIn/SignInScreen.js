import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { emailSchema } from '#common/records/fieldKinds.js';
import { LIMITS } from '#common/limits.js';
import { plainCharacters } from '#common/text.js';
import { AboveKeyboard } from '#components/AboveKeyboard.js';
import { Button } from '#components/Button.js';
import { ConfirmDialog } from '#components/Dialog.js';
import { TextField } from '#components/fields/Field.js';
import { VERBATIM } from '#components/form/inputs.js';
import { Notice } from '#components/Notice.js';
import { Page } from '#components/Page.js';
import { PasswordField } from '#components/fields/PasswordField.js';
import { ErasureNotice } from '#components/session/ErasureNotice.js';
import { UnfinishedSignOut } from '#components/session/UnfinishedSignOut.js';
import { CopyWarning } from '#components/sync/OtherCopies.js';
import { Text } from '#components/Text.js';
import { ApiError } from '#services/api.js';
import { forgetLocation } from '#services/location';
import { defaultServer, readServerAddress } from '#services/serverAddress.js';
import { signIn } from '#store/session/auth.js';
import { dismissToast } from '#store/session/feedback.js';
import { makeStyles } from '#theme/index.js';
import { ForgottenPassword } from './ForgottenPassword.js';
import { LocalAccounts } from './LocalAccounts.js';
import { Logo } from './Logo.js';
import { explainStorageFault } from './storageFaults.js';

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  screen: { flex: 1 },
  page: { flexGrow: 1, justifyContent: 'center', maxWidth: size.dialog },
  logo: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  panel: { backgroundColor: colors.panel, borderRadius: radius.panel, padding: space.xl, gap: space.md },
  title: { color: colors.primary, textAlign: 'center' },
  centred: { textAlign: 'center' },
}));

const LONG_ENOUGH = `a password of ${LIMITS.shortestPassword} characters or more`;

function readForm({ email: typedEmail, password, server: typedServer }) {
  const email = plainCharacters(typedEmail).trim();
  const { server, error } = readServerAddress(typedServer);
  const errors = {
    email: email ? emailSchema.safeParse(email).error?.issues[0].message : 'Enter your email.',
    password: password ? undefined : 'Enter your password.',
    server: error,
  };
  return { credentials: { email, password, server }, errors };
}

function explain(error) {
  if (!(error instanceof ApiError)) return { form: explainStorageFault(error) };
  if (error.details.field) return { [error.details.field]: error.details.reason };
  return { [error.code === 'wrong_password' ? 'password' : 'form']: error.message };
}

export function SignInScreen() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { user, notice } = useSelector((state) => state.session);
  const lastServer = useSelector((state) => state.preferences.device.server);
  const [typed, setTyped] = useState({ email: user?.email ?? '', password: '', server: lastServer ?? defaultServer() });
  const [errors, setErrors] = useState({});
  const [isBusy, setBusy] = useState(false);
  const [unknownEmail, setUnknownEmail] = useState(null);
  const { server } = readServerAddress(typed.server);
  const passwordBox = useRef(null);
  useEffect(forgetLocation, []);
  // The account's screens may have had a last word as they closed, such as that a draft was kept.
  useEffect(() => void dispatch(dismissToast()), [dispatch]);

  async function submit(isNew = false) {
    const { credentials, errors: found } = readForm(typed);
    setErrors(found);
    setUnknownEmail(null);
    if (isBusy || Object.values(found).some(Boolean)) return;
    setBusy(true);
    try {
      await dispatch(signIn({ ...credentials, isNew }));
    } catch (error) {
      if (error.code !== 'no_account') setErrors(explain(error));
      else if (typed.password.length < LIMITS.shortestPassword)
        setErrors({ password: `This email has no account yet. To start one, choose ${LONG_ENOUGH}.` });
      else setUnknownEmail(credentials.email);
      setBusy(false);
    }
  }

  const bind = (name) => ({
    value: typed[name],
    error: errors[name],
    onChangeText(text) {
      setTyped((before) => ({ ...before, [name]: text }));
      setErrors({});
    },
  });

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <AboveKeyboard>
        <Page contentStyle={styles.page}>
          <View style={styles.logo}>
            <Logo />
            <Text variant="title">Trade Show Contact Manager</Text>
          </View>
          {notice && <Notice message={notice} />}
          <UnfinishedSignOut />
          <ErasureNotice only="safariTab" />
          <View style={styles.panel}>
            <Text variant="brand" role="heading" aria-level={1} style={styles.title}>
              Sign In
            </Text>
            <TextField
              label="Email"
              inputMode="email"
              autoComplete="email"
              {...VERBATIM}
              {...bind('email')}
              onSubmitEditing={() => passwordBox.current.focus()}
            />
            <PasswordField
              ref={passwordBox}
              label="Password"
              enterKeyHint="go"
              {...bind('password')}
              onSubmitEditing={() => submit()}
            />
            <TextField
              label="Server address"
              inputMode="url"
              {...VERBATIM}
              {...bind('server')}
              onSubmitEditing={() => submit()}
            />
            {errors.form && <Notice tone="error" message={errors.form} />}
            <Button label="Sign in" loading={isBusy} disabled={isBusy} onPress={() => submit()} />
            <Text variant="caption" tone="subtle" style={styles.centred}>
              New here? Enter your email and choose {LONG_ENOUGH}.
            </Text>
            <ForgottenPassword server={server} />
          </View>
          <ErasureNotice only="shortOfSpace" />
          <LocalAccounts onChoose={(account) => setTyped({ email: account.user.email, password: '', server: account.server })} />
        </Page>
      </AboveKeyboard>
      {unknownEmail && (
        <ConfirmDialog
          title={`Start a new account for ${unknownEmail}?`}
          message="This email has no account on this server. The password that you typed will be its password."
          confirmLabel="Start account"
          isDanger={false}
          onConfirm={() => submit(true)}
          onDismiss={() => setUnknownEmail(null)}
        >
          <CopyWarning email={unknownEmail} server={server} />
        </ConfirmDialog>
      )}
    </SafeAreaView>
  );
}
