// Calendar days are `YYYY-MM-DD` text. Arithmetic on them runs in UTC, where every day has 24 hours.
const DAY_MS = 86_400_000;
const pad = (number, width = 2) => String(number).padStart(width, '0');

/** The day that a moment falls on, on the device's calendar. */
export const localDay = (moment) => `${pad(moment.getFullYear(), 4)}-${pad(moment.getMonth() + 1)}-${pad(moment.getDate())}`;

/** Midday of that day on the device, for pickers and formatters that want a Date. */
export const localNoon = (day) => new Date(`${day}T12:00:00`);

export const addDays = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

/** Positive when `to` is the later day. */
export const daysBetween = (from, to) => Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
