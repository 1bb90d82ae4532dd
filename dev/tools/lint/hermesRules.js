const message = 'Hermes does not implement it, although tests on Node pass.';

const MISSING_GLOBALS = ['FinalizationRegistry', 'Iterator', 'Temporal'];
const MISSING_PROPERTIES_BY_OBJECT = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
};
/** Matches a call such as `map.values().filter(...)`, but not `Object.values(x).filter(...)`. */
const ITERATOR_HELPER_SELECTOR = [
  'MemberExpression',
  '[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]',
  '[object.callee.property.name=/^(entries|keys|matchAll|values)$/]',
  ':not([object.callee.object.name="Object"])',
].join('');

const hermesRules = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { property: 'formatToParts', message },
    ...Object.entries(MISSING_PROPERTIES_BY_OBJECT).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: ITERATOR_HELPER_SELECTOR, message: `This is an iterator helper. ${message}` },
    {
      selector: 'Property[key.name="notation"][value.value="compact"]',
      message: `This is compact notation. ${message}`,
    },
  ],
};

module.exports = { hermesRules };
