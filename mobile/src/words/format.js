import { format } from 'date-fns/format';
import { localNoon } from '#common/days.js';

export { formatStand } from '#common/records/booths.js';

/** The parts that are there, on one line. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

// Digits are grouped as text, since a price never becomes a float.
const grouped = (digits) => (digits.length < 4 ? digits : digits.replace(/\B(?=(\d{3})+$)/g, ','));

export const countOf = (count, noun) => `${grouped(String(count))} ${noun}${count === 1 ? '' : 's'}`;

export const formatDay = (day) => format(localNoon(day), 'd MMM yyyy');
export const formatInstant = (instant) => format(new Date(instant), 'd MMM yyyy, HH:mm');
export const formatDayOf = (instant) => format(new Date(instant), 'd MMM yyyy');
export const formatTime = (moment) => format(new Date(moment), 'HH:mm:ss');

export function formatDayRange(start, end) {
  if (start === end) return formatDay(start);
  const sameYear = start.slice(0, 4) === end.slice(0, 4);
  return `${sameYear ? format(localNoon(start), 'd MMM') : formatDay(start)} – ${formatDay(end)}`;
}

export const formatPrice = ({ price, currency }) => price && `${currency} ${price.replace(/^\d+/, grouped)}`;
export const formatQuantity = ({ moq, moqUnit }) => moq && `${grouped(String(moq))}${moqUnit ? ` ${moqUnit}` : ''}`;
export const formatMoq = (product) => product.moq && `MOQ ${formatQuantity(product)}`;
