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
Reflect.deleteProperty(Array, 'fromAsync');
Reflect.deleteProperty(Map, 'groupBy');
Reflect.deleteProperty(Object, 'groupBy');
Reflect.deleteProperty(RegExp, 'escape');

// Every named property of `Iterator.prototype` belongs to the iterator helpers.
const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
for (const helperName of Object.getOwnPropertyNames(iteratorPrototype)) {
  Reflect.deleteProperty(iteratorPrototype, helperName);
}
Reflect.deleteProperty(globalThis, 'Iterator');
