/**
 * The polyfills that @date-fns/tz requires on Hermes. `Intl.DateTimeFormat` is replaced everywhere, so that
 * every platform knows the same time zones: Hermes on iOS can refuse a name such as "Asia/Kolkata".
 */
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
