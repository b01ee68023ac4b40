import { openStorage } from '@/device/storage';
import { SavedCache } from '@/stores/savedCache';

import { resetPhone } from '../../fakes/phone';

const entry = (text) => ({ savedAt: 1, data: text.repeat(200) });
let storage;
const open = () => new SavedCache(storage, 1000);

function filled(...keys) {
  const cache = open();
  for (const key of keys) cache.write(key, entry(key));
  cache.flush();
  return cache;
}

beforeEach(() => {
  resetPhone();
  storage = openStorage('cache');
});

test('past the cap the least recently used entry goes, also across a restart', () => {
  filled('a', 'b', 'c', 'd');
  const reader = open();
  reader.read('a');
  reader.flush();
  expect(filled('e').keys()).toEqual(['c', 'd', 'a', 'e']);
  expect([open().read('a'), open().read('b')]).toEqual([entry('a'), undefined]);
});

test('the cap counts bytes, and one huge entry displaces nothing', () => {
  expect(filled('a', '語').keys()).toEqual(['a']);
});

test('a change writes that entry and the index only, and a launch reads no entry', () => {
  filled('a', 'b', 'c');
  const [get, set] = [jest.spyOn(storage, 'get'), jest.spyOn(storage, 'set')];
  open();
  expect(get.mock.calls.flat()).toEqual(['#format']);
  filled('b');
  expect(set.mock.calls.map(([key]) => key)).toEqual(['#index', 'b']);
});

test.each([
  ['#format', '0'],
  ['#index', '{'],
  ['a', '{"half'],
  ['a', 'null'],
  ['a', '{"savedAt":1,"data":{"rows":7}}'],
  ['#index', '[[7,7]]'],
])('with %s set to %s the damage is dropped, and other storage is untouched', (key, text) => {
  openStorage('drafts').set('note', 'kept');
  filled('a');
  storage.set(key, text);
  const cache = filled('b');
  cache.write('c', entry('c'));
  cache.flush();
  expect([open().read('a'), open().read('c')]).toEqual([undefined, entry('c')]);
  expect(openStorage('drafts').get('note')).toBe('kept');
});

test('an entry that was damaged into other valid JSON is dropped', () => {
  filled('a');
  storage.set('a', storage.get('a').replace('data', 'date'));
  expect(open().read('a')).toBeUndefined();
});
