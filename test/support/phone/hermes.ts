// Takes away what Node has and a phone may lack. Import it first, since libraries look as they load.
// Expo's Jest preset has already put its own UTF-8-only TextDecoder in place of Node's.
import { Buffer } from 'node:buffer';
import { TextDecoder } from 'node:util';

const TypedArray = Object.getPrototypeOf(Uint8Array);

const LACKING = [
  [
    globalThis,
    [
      'Atomics',
      'Buffer',
      'CompressionStream',
      'crypto',
      'DecompressionStream',
      'MessageChannel',
      'SharedArrayBuffer',
      'WebAssembly',
    ],
  ],
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  [Array.prototype, ['toSorted']],
  [TypedArray.prototype, ['toReversed', 'toSorted', 'with']],
  [Uint8Array, ['fromBase64', 'fromHex']],
  [Uint8Array.prototype, ['toBase64', 'toHex']],
];

for (const [owner, names] of LACKING) {
  for (const name of names)
    Object.defineProperty(owner, name, { value: undefined, configurable: true, writable: true });
}

/** Lends Node's globals to test tools, for one synchronous call. */
export function asInNode(work) {
  const onPhones = { Buffer: globalThis.Buffer, TextDecoder: globalThis.TextDecoder };
  Object.assign(globalThis, { Buffer, TextDecoder });
  try {
    return work();
  } finally {
    Object.assign(globalThis, onPhones);
  }
}
