import {searchItems, sortItems} from '@/services/library/queryItems';

const ITEMS = [
  {title: 'Track 10', durationMs: 2000, importedAt: '2027-01-02T00:00:00Z'},
  {title: 'track 2', durationMs: 3000, importedAt: '2027-01-01T00:00:00Z'},
  {title: 'Été (live)', durationMs: 1000, importedAt: '2027-01-03T00:00:00Z'},
];

function listTitles(items) {
  return items.map(item => item.title);
}

it.each([
  ['recent', ['Été (live)', 'Track 10', 'track 2']],
  ['title', ['Été (live)', 'track 2', 'Track 10']],
  ['duration', ['track 2', 'Track 10', 'Été (live)']],
])('sorts by %s', (order, expected) => {
  expect(listTitles(sortItems(ITEMS, order))).toEqual(expected);
});

it.each(['title', 'duration'])(
  'puts an unfinished import first when sorting by %s',
  order => {
    const readyItem = {title: 'A', durationMs: 9000, analysisState: 'ready'};
    const pendingItem = {title: 'Z', durationMs: 0, analysisState: 'pending'};

    expect(sortItems([readyItem, pendingItem], order)[0]).toBe(pendingItem);
  },
);

it.each([
  ['ignores case and accents', 'ETE', ['Été (live)']],
  ['matches words in any order', '10 tra', ['Track 10']],
  ['treats punctuation as text', '(li', ['Été (live)']],
  ['keeps every item for a blank query', ' ', listTitles(ITEMS)],
  ['requires every word', 'track live', []],
])('search %s', (_, query, expected) => {
  expect(listTitles(searchItems(ITEMS, query))).toEqual(expected);
});
