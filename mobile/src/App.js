import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { Icon } from '#components/Icon.js';
import { GestureRoot } from '#components/primitives/GestureRoot';
import { Toast } from '#components/Toast.js';
import { Navigator } from './navigation/Navigator.js';
import { BlockedScreen } from './screens/signIn/BlockedScreen.js';
import { SignInScreen } from './screens/signIn/SignInScreen.js';
import { hideSplash } from '#services/splash';
import { applyTheme } from '#services/systemTheme';
import { runApp } from '#store/session/auth.js';
import { ThemeContext, THEMES } from '#theme/index.js';

const PAPER_SETTINGS = { icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} /> };
const SCREENS = { signedIn: Navigator, signedOut: SignInScreen, otherTab: BlockedScreen, broken: BlockedScreen };

function ThemedApp() {
  const phase = useSelector((state) => state.session.phase);
  const choice = useSelector((state) => state.preferences.device.theme);
  const systemScheme = useColorScheme();
  const theme = THEMES[choice] ?? THEMES[systemScheme] ?? THEMES.light;
  useEffect(() => applyTheme(choice), [choice]);

  const Screen = SCREENS[phase];
  useEffect(() => void (Screen && hideSplash()), [Screen]);
  return (
    <ThemeContext.Provider value={theme}>
      <GestureRoot style={{ flex: 1, backgroundColor: theme.colors.background }}>
        <PaperProvider theme={theme.paper} settings={PAPER_SETTINGS}>
          <StatusBar style={theme.isDark || phase === 'signedIn' ? 'light' : 'dark'} />
          {Screen && <Screen />}
          <Toast />
        </PaperProvider>
      </GestureRoot>
    </ThemeContext.Provider>
  );
}

export function App({ store }) {
  useEffect(() => store.dispatch(runApp()), [store]);

  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <ThemedApp />
      </SafeAreaProvider>
    </Provider>
  );
}
