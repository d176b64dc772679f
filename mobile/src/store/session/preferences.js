// Small settings in AsyncStorage. Losing them loses nothing that the user wrote.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice } from '@reduxjs/toolkit';
import { accountClosed } from '../actions.js';

const DEVICE_KEY = 'preferences';
export const accountPreferencesKey = (user) => `preferences/${user.id}`;

/** `device` holds the theme and the last server; `account` holds what belongs to one user, such as filters and recent choices. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { device: { theme: 'system' }, account: {} },
  reducers: {
    preferencesChanged: (state, { payload: { scope, values } }) => ({ ...state, [scope]: { ...state[scope], ...values } }),
  },
  extraReducers: (builder) => builder.addCase(accountClosed, (state) => ({ ...state, account: {} })),
});

const { preferencesChanged } = preferencesSlice.actions;

const load = (scope, key) => async (dispatch) => {
  dispatch(preferencesChanged({ scope, values: JSON.parse(await AsyncStorage.getItem(key)) }));
};

const change = (scope, key, values) => (dispatch, getState) => {
  dispatch(preferencesChanged({ scope, values }));
  // A full disk only costs the setting at the next start.
  return AsyncStorage.setItem(key, JSON.stringify(getState().preferences[scope])).catch(() => {});
};

export const loadDevicePreferences = () => load('device', DEVICE_KEY);
export const loadAccountPreferences = (user) => load('account', accountPreferencesKey(user));

export const setDevicePreferences = (values) => change('device', DEVICE_KEY, values);
export const setAccountPreferences = (values) => (dispatch, getState) =>
  dispatch(change('account', accountPreferencesKey(getState().session.user), values));

const MOST_RECENT = 5;
const NONE = [];

export const selectRecent = (state, name) => state.preferences.account.recent?.[name] ?? NONE;

/** Puts each `{ name: value }` first among the recent choices of that name. */
export const rememberChoices = (choices) => (dispatch, getState) => {
  const state = getState();
  const lists = Object.entries(choices)
    .filter(([, value]) => value)
    .map(([name, value]) => [name, [...new Set([value, ...selectRecent(state, name)])].slice(0, MOST_RECENT)]);
  return dispatch(setAccountPreferences({ recent: { ...state.preferences.account.recent, ...Object.fromEntries(lists) } }));
};
