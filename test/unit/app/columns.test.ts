import { buildRows } from '@/context/columns/buildRows';
import { listEntries } from '@/context/columns/listEntries';
import { libraryOf, record } from '@/test/support/records';

const measured = (weight, shape) => ({ measurements: { weight, shape } });

const library = libraryOf(
  record('Café Sans', 'Regular', measured(0.09, [0, 0])),
  record('Café Sans', 'Bold', { weight: 700, characterSet: 1, ...measured(0.15, [1, 0]) }),
  record('Hei', 'Regular', { localizedFamilies: ['文泉驿微米黑'], characterSet: 1 }),
  record('Łódź Serif', 'Regular', { traits: { serif: true }, ...measured(0.06, [9, 9]) }),
  record('Mono', 'Regular', { traits: { monospace: true }, ...measured(0.08, [8, 7]) }),
);

function column({
  starred = [],
  groupByFamily = true,
  verdicts = [0, 0],
  tab = 'rendered',
  expansion,
  ...asked
}) {
  const query = { nameFilter: '', kinds: [], sort: 'name', similarTo: null, ...asked };
  const stars = new Map(starred.map((name) => [name, true]));
  const sorted = listEntries(query, { library, groupByFamily, starred: stars, languages: [] });
  const { rows, counts } = buildRows(sorted, verdicts, tab, { all: false, exceptFamilies: [], ...expansion });
  return { counts, names: rows.map(({ font, isStyle }) => (isStyle ? `> ${font.style}` : font.displayName)) };
}

test.each([
  [{ nameFilter: '  CAFE ' }, ['Café Sans']],
  [{ nameFilter: 'cafe\u0301\u200B\u00A0sans' }, ['Café Sans']],
  [{ nameFilter: 'lodz' }, ['Łódź Serif']],
  [{ nameFilter: '文泉驿' }, ['Hei']],
  [{ nameFilter: 'mono-reg' }, ['Mono']],
  [{ nameFilter: '.*' }, []],
  [{ nameFilter: 'bold' }, ['Café Sans', '> Bold']],
  [{ kinds: ['serif', 'monospaced'] }, ['Łódź Serif', 'Mono']],
  [{ kinds: ['serif'], nameFilter: 'mono' }, []],
  [{ favoritesOnly: true, starred: ['CaféSans-Bold'] }, ['Café Sans', '> Bold']],
  [{ favoritesOnly: true, starred: ['CaféSans-Bold'], groupByFamily: false }, ['Café Sans Bold']],
  [{ sort: 'weight' }, ['Łódź Serif', 'Mono', 'Café Sans', 'Hei']],
  [{ sort: 'weight', reversed: true }, ['Café Sans', 'Mono', 'Łódź Serif', 'Hei']],
  [{ sort: 'weight', nameFilter: 's' }, ['Łódź Serif', 'Café Sans']],
  [{ sort: 'weight', groupByFamily: false }, ['Łódź Serif', 'Mono', 'Café Sans', 'Café Sans Bold', 'Hei']],
  [{ similarTo: 'Mono-Regular' }, ['Mono', 'Łódź Serif', 'Café Sans', 'Hei']],
  [{ similarTo: 'Uninstalled' }, ['Café Sans', 'Hei', 'Łódź Serif', 'Mono']],
])('%j lists %j', (query, names) => {
  expect(column(query).names).toEqual(names);
});

test('a Missing style stays under its Rendered family, and is not counted', () => {
  expect(column({ verdicts: [0, 1], expansion: { all: true } })).toEqual({
    names: ['Café Sans', '> Bold', 'Łódź Serif', 'Mono'],
    counts: { rendered: 3, missing: 1 },
  });
});

test('without grouping, each font is counted on its own side', () => {
  expect(column({ verdicts: [0, 1], groupByFamily: false, tab: 'missing' })).toEqual({
    names: ['Café Sans Bold', 'Hei'],
    counts: { rendered: 3, missing: 2 },
  });
});
