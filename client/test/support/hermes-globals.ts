// Node has these built-ins and Hermes does not, so code that needs one must fail in a test too.
const MISSING_INTL_CLASSES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

for (const className of MISSING_INTL_CLASSES) {
  Reflect.deleteProperty(Intl, className);
}
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(String.prototype, 'isWellFormed');
Reflect.deleteProperty(String.prototype, 'toWellFormed');
