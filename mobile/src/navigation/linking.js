import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { recallScreens, rememberScreens } from '#services/location';
import { STACK_SCREENS, TABS } from './routes.js';

export const tabName = (tab) => `${tab.name}Tab`;

const stackPaths = Object.fromEntries(STACK_SCREENS.map(({ name, path }) => [name, path]));

const config = {
  screens: Object.fromEntries(
    TABS.map((tab) => [tabName(tab), { path: tab.path, initialRouteName: tab.name, screens: { [tab.name]: '', ...stackPaths } }]),
  ),
};

/** Gives each screen an address, so that a browser's back and reload work. A new address has the tab's first screen underneath. */
export const createLinking = () => ({
  prefixes: [createURL('/')],
  config,
  getStateFromPath: (path) => recallScreens(path) ?? getStateFromPath(path, config),
});

export const noteScreens = (state) => state && rememberScreens(getPathFromState(state, config), state);
