// CommonJS, since Node, Metro and ESLint agree on no way to import JSON.
module.exports = {
  codes: require('i18n-iso-countries/codes.json'),
  languages: [
    require('i18n-iso-countries/langs/zh.json'),
    require('i18n-iso-countries/langs/de.json'),
    require('i18n-iso-countries/langs/en.json'),
  ],
};
