import * as fc from 'fast-check';
import {
  contains,
  decodeSet,
  encodeSet,
  insert,
  intersect,
  membersOf,
  sizeOf,
} from '@/modules/font-catalog/src/characters/rangeSet';

const codePoints = fc.array(fc.oneof(fc.nat(40), fc.nat(0x10ffff)), { size: 'medium' });
const sortedUnique = (values) => [...new Set(values)].sort((a, b) => a - b);
const holds = (...property) => fc.assert(fc.property(...property), { seed: 1 });

function setOf(members) {
  const set = [];
  for (const member of members) insert(set, member);
  return set;
}

test('a set holds exactly what was put in it, with neighbours joined', () => {
  holds(codePoints, codePoints, (members, probes) => {
    const set = setOf(members);
    expect(membersOf(set, Infinity)).toEqual(sortedUnique(members));
    expect(set).toEqual(sortedUnique(set));
    expect(sizeOf(set)).toBe(new Set(members).size);
    for (const probe of probes) expect(contains(set, probe)).toBe(members.includes(probe));
  });
});

test('an intersection holds the common members', () => {
  holds(codePoints, codePoints, (some, others) => {
    const common = sortedUnique(some.filter((member) => others.includes(member)));
    expect(membersOf(intersect(setOf(some), setOf(others)), Infinity)).toEqual(common);
  });
});

test('a set comes back from its text, which JSON does not lengthen', () => {
  holds(codePoints, (members) => {
    const text = encodeSet(setOf(members));
    expect([...decodeSet(text)]).toEqual(setOf(members));
    expect(JSON.stringify(text)).toBe(`"${text}"`);
  });
});
