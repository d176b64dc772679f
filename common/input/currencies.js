// What people write beside a price, and where they write no decimals.
import { fold } from '../text.js';

const NICKNAMES = {
  AUD: 'au$',
  CAD: 'c$',
  CHF: 'fr sfr',
  CNY: 'rmb yuan 元 块 人民币',
  EUR: 'euro euros 欧元',
  INR: 'rs',
  JPY: 'yen 円',
  KRW: 'won 원',
  RUB: 'р руб',
  SGD: 's$',
  THB: 'baht บาท',
  TRY: 'tl',
  TWD: 'ntd 元',
  USD: 'us$ dollar dollars 美元 美金',
  VND: 'đ dong',
};

const symbolOf = (currency, currencyDisplay) =>
  new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay }).format(0).replace(/[\d.,\s]/g, '');

/** Whether `word` is the code, a symbol or an everyday name of the currency. */
export const namesCurrency = (word, currency) =>
  [currency, symbolOf(currency, 'symbol'), symbolOf(currency, 'narrowSymbol'), ...(NICKNAMES[currency]?.split(' ') ?? [])]
    .map(fold)
    .includes(fold(word));

/** Currencies whose unit is so small that prices come in thousands, and not in thousandths. */
export const PRICED_IN_THOUSANDS = 'CLP COP HUF IDR IRR ISK JPY KHR KRW LAK MMK PYG UGX UZS VND XAF XOF'.split(' ');
