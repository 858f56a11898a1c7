// What Chromium and Node have, and a tablet lacks: Hermes 250829098 with the polyfills of React Native and Expo.

const message = 'Hermes lacks this on iOS, on Android or on both.';
const words = text => text.split(/\s+/);

const STATICS = {
  Intl: 'DisplayNames DurationFormat ListFormat Locale RelativeTimeFormat Segmenter supportedValuesOf',
  Array: 'fromAsync',
  Map: 'groupBy',
  Object: 'groupBy',
  RegExp: 'escape',
  Uint8Array: 'fromBase64 fromHex',
};
const METHODS =
  'toSorted toBase64 toHex formatToParts formatRange formatRangeToParts throwIfAborted';
const INTL_OPTIONS =
  'notation|compactDisplay|signDisplay|roundingMode|roundingIncrement|trailingZeroDisplay|numberingSystem|dayPeriod|fractionalSecondDigits|dateStyle|timeStyle|unit';

module.exports = {
  missingGlobals: words(
    `Atomics BroadcastChannel CompressionStream DecompressionStream EventSource FinalizationRegistry Iterator
    ReadableStream SharedArrayBuffer Temporal TransformStream WebAssembly Worker WritableStream`,
  ).map(name => ({name, message})),
  rules: {
    'no-restricted-properties': [
      'error',
      ...Object.entries(STATICS).flatMap(([object, properties]) =>
        words(properties).map(property => ({object, property, message})),
      ),
      ...words(METHODS).map(property => ({property, message})),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector: `NewExpression[callee.object.name="Intl"] Property[key.name=/^(${INTL_OPTIONS})$/]`,
        message,
      },
    ],
  },
};
