import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashGuard } from './CrashGuard.js';
import { makeStyles, useTheme } from '#theme/index.js';
import { Header } from './Header.js';
import { LaterScreen, LaterScreensProvider } from './LaterScreen.js';
import { createLinking, noteScreens, tabName } from './linking.js';
import { STACK_SCREENS, TABS } from './routes.js';
import { STAGE } from './stage';
import { useTabOptions } from './tabBar.js';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const useStyles = makeStyles(() => ({ body: { flex: 1 } }));

function ScreenBody({ children }) {
  const { left, right } = useSafeAreaInsets();
  return (
    <View role="main" style={[useStyles().body, { paddingLeft: left, paddingRight: right }]}>
      <CrashGuard>{children}</CrashGuard>
    </View>
  );
}

const titleOf = ({ title }, params) => (typeof title === 'function' ? title(params) : title);

const stackScreen = ({ name, title, component = LaterScreen }) => (
  <Stack.Screen
    key={name}
    name={name}
    component={component}
    options={({ route }) => ({ title: titleOf({ title }, route.params) })}
    layout={({ children }) => <ScreenBody>{children}</ScreenBody>}
  />
);

const STACK_OPTIONS = { header: (props) => <Header {...props} /> };

// Never a record's name, which would stay in the browser's history after its deletion.
const DOCUMENT_TITLE = {
  formatter: (_options, route) =>
    `${titleOf([...TABS, ...STACK_SCREENS].find(({ name }) => name === route?.name) ?? TABS[0], route?.params)} · Trade Show Contacts`,
};

const tabScreens = TABS.map((tab) => {
  const TabStack = () => (
    <Stack.Navigator {...STAGE} screenOptions={STACK_OPTIONS}>
      {[tab, ...STACK_SCREENS].map(stackScreen)}
    </Stack.Navigator>
  );
  return <Tabs.Screen key={tab.name} name={tabName(tab)} component={TabStack} />;
});

export function Navigator() {
  const [linking] = useState(createLinking);
  const tabOptions = useTabOptions();
  return (
    <NavigationContainer
      theme={useTheme().navigation}
      linking={linking}
      onStateChange={noteScreens}
      documentTitle={DOCUMENT_TITLE}
    >
      <LaterScreensProvider>
        <Tabs.Navigator backBehavior="history" screenOptions={tabOptions}>
          {tabScreens}
        </Tabs.Navigator>
      </LaterScreensProvider>
    </NavigationContainer>
  );
}
