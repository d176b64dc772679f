// What people write beside a price, and where they write no decimals.
import currencies from 'currency-codes/data.js';
import { fold } from '../text.js';

// Listed here, since `Intl` on a phone knows only some of these signs.
const SHARED_NAMES = {
  $: 'USD ARS AUD BND CAD CLP COP CUP DOP FJD HKD JMD MOP MXN NAD NZD SGD TTD TWD UYU',
  dollar: 'USD AUD CAD HKD NZD SGD TWD',
  dollars: 'USD AUD CAD HKD NZD SGD TWD',
  '¥': 'CNY JPY',
  '£': 'GBP EGP FKP GIP SHP SSP SYP',
  kr: 'DKK ISK NOK SEK',
  rs: 'INR LKR MUR NPR PKR',
  元: 'CNY HKD TWD',
};

const OWN_NAMES = {
  AED: 'dh dhs',
  AUD: 'a$ au$',
  AZN: '₼',
  BDT: '৳ tk',
  BRL: 'r$',
  CAD: 'c$ ca$',
  CHF: 'fr sfr',
  CNY: 'cn¥ rmb rmb¥ yuan 块 人民币',
  CRC: '₡',
  CZK: 'kč',
  EGP: 'e£',
  EUR: '€ euro euros 欧元',
  GEL: '₾',
  GHS: '₵ gh₵',
  HKD: 'hk$ 港币',
  HUF: 'ft',
  IDR: 'rp',
  ILS: '₪',
  INR: '₹',
  JPY: 'jp¥ yen 円 日元',
  KHR: '៛',
  KRW: '₩ won 원',
  KZT: '₸',
  LAK: '₭',
  MNT: '₮',
  MXN: 'mx$',
  MYR: 'rm',
  NGN: '₦',
  NZD: 'nz$',
  PHP: '₱',
  PLN: 'zł',
  PYG: '₲',
  RON: 'lei',
  RUB: '₽ р руб',
  SGD: 's$',
  THB: '฿ baht บาท',
  TRY: '₺ tl',
  TWD: 'nt$ ntd',
  UAH: '₴ грн',
  USD: 'us$ 美元 美金',
  VND: '₫ đ dong',
  ZAR: 'r',
};

const CODES_BY_NAME = new Map([
  ...Object.entries(SHARED_NAMES).map(([name, codes]) => [name, codes.split(' ')]),
  ...Object.entries(OWN_NAMES).flatMap(([code, names]) => names.split(' ').map((name) => [fold(name), [code]])),
]);

// In lower case these are English words, as in "4.50 all in".
const EVERYDAY_WORDS = 'all bob cup gel mop pen top try'.split(' ');

/** The currencies that `word` could stand for, as a code, a sign or an everyday name. Null if it is no currency. */
export function currenciesNamed(word) {
  const name = fold(word).replace(/\s/g, '');
  const [, code] = name.toUpperCase().match(/^([A-Z]{3})\p{Sc}?$/u) ?? [];
  if (code && !EVERYDAY_WORDS.includes(word) && currencies.some((currency) => currency.code === code)) return [code];
  return CODES_BY_NAME.get(name) ?? (/\p{Sc}/u.test(name) ? [] : null);
}

/** Currencies whose unit is so small that prices come in thousands, and not in thousandths. */
export const PRICED_IN_THOUSANDS = 'CLP COP HUF IDR IRR ISK JPY KHR KRW LAK MMK PYG UGX UZS VND XAF XOF'.split(' ');
