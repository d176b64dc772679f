import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 3000;
const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])$/;

/** In development the server runs beside Expo's own. A web build was served by its server, and a phone build is told at build time. */
export function defaultServer() {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  if (!__DEV__) return process.env.EXPO_OS === 'web' ? window.location.origin : '';
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:${DEVELOPMENT_PORT}`;
}

/** Reads a typed address. Gives `{ server }` in one spelling, as local data is kept by it, or `{ error }`. */
export function readServerAddress(typed, allowsHttp = __DEV__) {
  const [, typedScheme, host, port, path = ''] =
    typed.trim().match(/^(?:(https?):\/\/)?([^\s/:@?#[\]]+|\[[\da-f:]+\])(:\d+)?(\/[^\s?#]*)?$/i) ?? [];
  if (!host) return { error: 'Enter the server’s address, like https://contacts.example.com.' };
  const isLoopback = LOOPBACK.test(host.toLowerCase());
  const scheme = typedScheme?.toLowerCase() ?? (isLoopback ? 'http' : 'https');
  if (scheme === 'http' && !isLoopback && !allowsHttp)
    return { error: 'The address must start with https://, so that your password travels encrypted.' };
  const usualPort = scheme === 'https' ? ':443' : ':80';
  return { server: `${scheme}://${host.toLowerCase()}${port && port !== usualPort ? port : ''}${path.replace(/\/+$/, '')}` };
}
