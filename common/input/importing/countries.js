import countryData from './countryData.cjs';
import { headingKey } from './headings.js';

// As exhibitor lists write them.
const OTHER_NAMES = {
  CN: ['P.R. China', 'PRC', 'China, P.R.', 'Mainland China', 'Chinese Mainland', 'VR China', '中国大陆'],
  GB: ['England', 'Scotland', 'Wales'],
  HK: ['Hong Kong SAR', 'Hong Kong, China', 'Hong Kong SAR, China', '中国香港'],
  IR: ['Iran'],
  KR: ['Korea', 'Korea (South)', 'Republik Korea'],
  MO: ['Macau', '中国澳门'],
  NL: ['Holland'],
  TW: ['Taiwan, China', 'Chinese Taipei', '台湾', '中国台湾'],
  TZ: ['Tanzania'],
};

const CODE_BY_NAME = new Map(
  [
    ...countryData.languages.flatMap(({ countries }) => Object.entries(countries)),
    ...Object.entries(OTHER_NAMES),
    ...countryData.codes.map(([code, longCode]) => [code, [code, longCode]]),
  ].flatMap(([code, names]) => [names].flat().map((name) => [headingKey(name), code])),
);

/** The two-letter code of a country's code or name, or undefined. */
export const countryCode = (words) => CODE_BY_NAME.get(headingKey(words));
