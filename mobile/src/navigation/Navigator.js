import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { CrashGuard } from './CrashGuard.js';
import { Skeleton } from '#components/Skeleton.js';
import { selectIsLoaded } from '#store/records/selectors.js';
import { makeStyles, useTheme } from '#theme/index.js';
import { Header } from './Header.js';
import { createLinking, noteScreens, tabName } from './linking.js';
import { STACK_SCREENS, TABS } from './routes.js';
import { STAGE_OPTIONS, useOffstageStyle } from './stage';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const useStyles = makeStyles(() => ({ body: { flex: 1 } }));

function ScreenBody({ opensEarly, children }) {
  const isReady = useSelector((state) => opensEarly || selectIsLoaded(state));
  return (
    <View role="main" style={[useStyles().body, useOffstageStyle()]}>
      {isReady ? <CrashGuard>{children}</CrashGuard> : <Skeleton />}
    </View>
  );
}

const stackScreen = ({ name, title, component, opensEarly }) => (
  <Stack.Screen
    key={name}
    name={name}
    component={component}
    options={({ route }) => ({ title: typeof title === 'function' ? title(route.params) : title })}
    layout={({ children }) => <ScreenBody opensEarly={opensEarly}>{children}</ScreenBody>}
  />
);

const STACK_OPTIONS = { ...STAGE_OPTIONS, header: (props) => <Header {...props} /> };
const TAB_OPTIONS = { headerShown: false };
const DOCUMENT_TITLE = { formatter: (options) => `${options?.title ?? TABS[0].title} · Trade Show Contacts` };

const tabScreens = TABS.map((tab) => {
  const TabStack = () => (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>{[tab, ...STACK_SCREENS].map(stackScreen)}</Stack.Navigator>
  );
  return <Tabs.Screen key={tab.name} name={tabName(tab)} component={TabStack} />;
});

export function Navigator() {
  const [linking] = useState(createLinking);
  return (
    <NavigationContainer
      theme={useTheme().navigation}
      linking={linking}
      onStateChange={noteScreens}
      documentTitle={DOCUMENT_TITLE}
    >
      <Tabs.Navigator backBehavior="history" screenOptions={TAB_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
        {tabScreens}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
