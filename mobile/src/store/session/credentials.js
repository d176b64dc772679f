// What proves this device to a server. A keystore that fails costs one more sign-in, and never the data.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApi } from '#services/api.js';
import { secrets } from '#services/secrets';

const SESSION = 'session';
const ignore = () => null;

export const readSecret = (name) => secrets.read(name).then(JSON.parse).catch(ignore);
/** Null removes it. */
export const keepSecret = (name, value) =>
  (value ? secrets.write(name, JSON.stringify(value)) : secrets.remove(name)).catch(ignore);

/** Gives `{ server, token, user }`, or null. */
export const readSession = () => readSecret(SESSION);
export const forgetSession = () => keepSecret(SESSION, null);

/** The device key opens nothing. It shows that this device has signed in before, so that strangers' guesses do not lock it out. */
export const deviceKeyName = (server, email) => `deviceKey/${server}/${email.toLowerCase()}`;

/** Takes the server's answer to a sign-in, a sign-up or a password change. */
export async function keepSession(server, { token, user, deviceKey }) {
  await keepSecret(SESSION, { server, token, user });
  if (deviceKey) await AsyncStorage.setItem(deviceKeyName(server, user.email), deviceKey).catch(ignore);
}

export async function requestSession({ server, adapter, email, password, isNew }) {
  const { auth } = createApi({ server, adapter });
  if (isNew) return auth.signUp({ email, password });
  return auth.signIn({ email, password, deviceKey: await AsyncStorage.getItem(deviceKeyName(server, email)).catch(ignore) });
}
