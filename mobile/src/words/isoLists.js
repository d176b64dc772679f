import currencies from 'currency-codes/data.js';
import { compareText, fold } from '#common/text.js';
import countries from './englishCountries.cjs';

// A country with several names has its formal one first; people look for the everyday one.
const EVERYDAY_NAMES = { CN: 'China', IR: 'Iran', RU: 'Russia', TW: 'Taiwan', TZ: 'Tanzania', US: 'United States' };

export const countryName = (code) => code && (EVERYDAY_NAMES[code] ?? [countries[code] ?? code].flat()[0]);

export const COUNTRY_OPTIONS = Object.keys(countries)
  .map((value) => ({ value, label: countryName(value) }))
  .sort((a, b) => compareText(fold(a.label), fold(b.label)));

export const CURRENCY_OPTIONS = currencies.map(({ code, currency }) => ({ value: code, label: `${code} – ${currency}` }));
