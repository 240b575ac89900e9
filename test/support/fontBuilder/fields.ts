const bigEndian = (size) => (value) =>
  Uint8Array.from({ length: size }, (_, index) => value >> (8 * (size - 1 - index)));

export const u8 = bigEndian(1);
export const u16 = bigEndian(2);
export const u24 = bigEndian(3);
export const u32 = bigEndian(4);
export const fixed = (value) => u32(Math.round(value * 0x10000));
export const tag = (text) => Buffer.from(text, 'latin1');
export const zeros = (length) => new Uint8Array(length);

/** Joins bytes, arrays and objects in order. An object's keys only label its fields. */
export function pack(fields) {
  return ArrayBuffer.isView(fields) ? fields : new Uint8Array(Buffer.concat(Object.values(fields).map(pack)));
}

/** Where each block starts when they are laid one after another from `start`, and then where the last ends. */
export function offsetsOf(blocks, start = 0) {
  const offsets = [start];
  for (const block of blocks) offsets.push(offsets.at(-1) + block.length);
  return offsets;
}

export function binarySearchFields(count, recordSize) {
  const depth = Math.floor(Math.log2(count));
  return {
    searchRange: u16(recordSize << depth),
    entrySelector: u16(depth),
    rangeShift: u16(count * recordSize - (recordSize << depth)),
  };
}
