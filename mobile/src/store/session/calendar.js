import { createSlice } from '@reduxjs/toolkit';
import { localDay } from '#common/days.js';
import { onForeground } from '#services/connectivity.js';

// A timer set for midnight would miss a change of time zone, and a laptop's sleep.
const CHECK_MS = 20_000;

export const calendarSlice = createSlice({
  name: 'today',
  initialState: () => localDay(new Date()),
  reducers: { dayChanged: (_state, { payload }) => payload },
});

export const selectToday = (state) => state.today;

/** Keeps `today` true while the app is open. Gives a function that stops it. */
export const followCalendar = () => (dispatch, getState) => {
  function check() {
    const day = localDay(new Date());
    if (day !== selectToday(getState())) dispatch(calendarSlice.actions.dayChanged(day));
  }
  const timer = setInterval(check, CHECK_MS);
  const stopListening = onForeground(check);
  return () => {
    clearInterval(timer);
    stopListening();
  };
};
