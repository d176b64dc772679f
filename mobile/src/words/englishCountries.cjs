// CommonJS, so that Node can load it as Metro does.
module.exports = require('i18n-iso-countries/langs/en.json').countries;
