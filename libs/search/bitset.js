// A set of entry indexes: bit `index & 31` of word `index >> 5`. Operands have equal lengths.

export const createBitset = (size) => new Int32Array(Math.ceil(size / 32));

export const getCapacity = (bitset) => bitset.length * 32;

export const hasBit = (bitset, index) => (bitset[index >> 5] & (1 << index)) !== 0;

export function setBit(bitset, index) {
  bitset[index >> 5] |= 1 << index;
}

export function clearBit(bitset, index) {
  bitset[index >> 5] &= ~(1 << index);
}

/** The indexes in [from, to). */
export function createRangeBitset(size, { from, to }) {
  const bitset = createBitset(size);
  let [start, end] = [from, to];
  while (start < end && start % 32 !== 0) setBit(bitset, start++);
  while (start < end && end % 32 !== 0) setBit(bitset, --end);
  return bitset.fill(~0, start >> 5, end >> 5);
}

export function isEmpty(bitset) {
  for (let word = bitset.length - 1; word >= 0; word--) if (bitset[word] !== 0) return false;
  return true;
}

/** The indexes of `bitset` that are also in at least one of `first` and `others`. */
export function intersectWithAny(bitset, first, ...others) {
  const result = new Int32Array(bitset.length);
  const otherCount = others.length;
  for (let word = bitset.length - 1; word >= 0; word--) {
    const bits = bitset[word];
    if (bits === 0) continue;
    let union = first[word];
    for (let index = 0; index < otherCount; index++) union |= others[index][word];
    result[word] = bits & union;
  }
  return result;
}

export function getDifference(first, second) {
  const result = first.slice();
  for (let word = result.length - 1; word >= 0; word--) result[word] &= ~second[word];
  return result;
}

/** Population count: each word's bits are summed in pairs, then nibbles, then bytes. */
export function countBits(bitset) {
  let count = 0;
  for (let word = bitset.length - 1; word >= 0; word--) {
    let bits = bitset[word];
    if (bits === 0) continue;
    bits = (bits - ((bits >> 1) & 0x55555555)) | 0;
    bits = (bits & 0x33333333) + ((bits >> 2) & 0x33333333);
    count += ((bits + (bits >> 4)) & 0x0f0f0f0f) % 255;
  }
  return count;
}

/** The indexes in ascending order. */
export function listBits(bitset) {
  const indexes = [];
  for (let word = 0, end = bitset.length; word < end; word++) {
    if (bitset[word] === 0) continue;
    for (let index = word * 32; index < (word + 1) * 32; index++) {
      if (hasBit(bitset, index)) indexes.push(index);
    }
  }
  return indexes;
}
