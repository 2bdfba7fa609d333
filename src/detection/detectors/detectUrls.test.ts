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
  ['Have a look at example.com...', 'example.com'],
  [
    'https://example.com/articles/2027\ncheck-in at 3',
    'https://example.com/articles/2027',
  ],
  [
    'https://example.com/articles/2027\nQ&A at 5',
    'https://example.com/articles/2027',
  ],
  [
    'https://example.com/night-tra\nins-return',
    'https://example.com/night-tra\nins-return',
  ],
  ['https://example.com/?t=YQ==\nsee you', 'https://example.com/?t=YQ=='],
  ['https://example.com/v/a7Q_\nDelivered', 'https://example.com/v/a7Q_'],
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
  ['a truncated link', 'https://example.com/articles/ni…'],
  ['a package name', 'com.example.app'],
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
