import {searchItems} from './itemSearch';
import {searchKey} from './text';

function found(names, typed) {
  const items = names.map(name => ({name, nameKey: searchKey(name)}));
  return searchItems(items, typed).map(item => names[items.indexOf(item)]);
}

test('an item is found by its words in any order and case', () => {
  expect(found(['Basmati rice', 'Sugar'], 'RICE bas')).toEqual([
    'Basmati rice',
  ]);
});

test('a name that starts with what was typed comes first', () => {
  expect(found(['Brown sugar', 'Sugar'], 'sug')).toEqual([
    'Sugar',
    'Brown sugar',
  ]);
});

test('a size typed in Urdu digits finds the item', () => {
  expect(found(['Atta 10 kg', 'Atta 5 kg'], '۱۰')).toEqual(['Atta 10 kg']);
});
