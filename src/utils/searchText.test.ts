import { foldSearchText, splitSearchTerms } from './searchText';

test.each([
  ['CAFÉ São', 'cafe sao'],
  ['Cafe\u0301', 'cafe'],
  ['Straße', 'strasse'],
  ['ŁÓDŹ Øresund', 'lodz oresund'],
  ['İstanbul', 'istanbul'],
  ['Joe’s', "joe's"],
  ['ＡＢ１２', 'ab12'],
  ['東京 100%_', '東京 100%_'],
])('foldSearchText folds "%s" to "%s"', (text, expected) => {
  expect(foldSearchText(text)).toBe(expected);
});

test('foldSearchText folds a Greek word to a prefix of its longer forms', () => {
  expect(foldSearchText('ΟΔΟΣΤΡΩΜΑ')).toContain(foldSearchText('ΟΔΟΣ'));
});

test.each([
  ['', []],
  [' \t ', []],
  ['  São\u00a0Bento  K7 ', ['sao', 'bento', 'k7']],
])('splitSearchTerms splits %j into %j', (query, expected) => {
  expect(splitSearchTerms(query)).toEqual(expected);
});
