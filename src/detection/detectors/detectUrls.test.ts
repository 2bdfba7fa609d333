import { detectItems } from '../detectItems';

test.each([
  ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  [
    '(https://example.com/wiki/Io_(moon))',
    'https://example.com/wiki/Io_(moon)',
  ],
  ['Web:www.example.com', 'www.example.com'],
  ['Menu at larkspur.cafe today', 'larkspur.cafe'],
  ['Try example.sh/install', 'example.sh/install'],
  ['Shop on example.co.in', 'example.co.in'],
  [
    'https://example.com/night-\ntrains\nwow',
    'https://example.com/night-\ntrains',
  ],
  [
    'https://example.com/articles/2027\nThanks',
    'https://example.com/articles/2027',
  ],
  ['https://example.com/order/7730912', 'https://example.com/order/7730912'],
])('finds the URL in %j', (text, value) => {
  expect(detectItems(text)).toMatchObject([{ kind: 'url', value }]);
});

test.each([
  ['file names', 'notes.md main.py setup.sh photos.zip'],
  ['source code', 'user.name = logger.info(a)'],
  ['a missing space', 'All done.Me too'],
  ['a brand name', 'Welcome to Example.com'],
  ['another scheme', 'ftp://example.com/file'],
  ['a word that is too long', `https://example.com/${'a'.repeat(10_000)}`],
])('finds no URL in %s', (_name, text) => {
  expect(detectItems(text)).toEqual([]);
});

test.each([
  ['WWW.EXAMPLE.COM/Menu', 'https://www.example.com/Menu'],
  ['Http://example.com', 'http://example.com'],
  ['example.com/p?id=7&utm_source=news', 'https://example.com/p?id=7'],
  ['https://example.com/night-\ntrains', 'https://example.com/night-trains'],
])('normalizes %j to %s', (text, normalized) => {
  expect(detectItems(text)).toMatchObject([{ normalized }]);
});
