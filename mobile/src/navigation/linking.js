import { createURL } from 'expo-linking';
import { STACK_SCREENS, TABS } from './routes.js';

export const tabName = (tab) => `${tab.name}Tab`;

const stackPaths = Object.fromEntries(STACK_SCREENS.map(({ name, path }) => [name, path]));

/** Gives each screen an address, so that a browser's back and reload work. A reload keeps the tab's first screen underneath. */
export const createLinking = () => ({
  prefixes: [createURL('/')],
  config: {
    screens: Object.fromEntries(
      TABS.map((tab) => [
        tabName(tab),
        { path: tab.path, initialRouteName: tab.name, screens: { [tab.name]: '', ...stackPaths } },
      ]),
    ),
  },
});
