import { detectItems } from '../detectItems';

test.each([
  ['alone on the screen', 'T8WM3D', 'T8WM3D'],
  ['alone below a status bar', '9:41\nLTE\nQRS482', 'QRS482'],
  ['in a message', 'here you go, T8WM3D, see you there', 'T8WM3D'],
  [
    'on a booking screen',
    'You are booked\nWKD482\nSee you on Friday',
    'WKD482',
  ],
  ['after a request', 'Use 604417 to sign in', '604417'],
  ['in an offer', 'Take 15% off with SPRING15', 'SPRING15'],
  [
    'on a verification screen',
    'To confirm your number, type 604417 in the app',
    '604417',
  ],
  ['after a number sign', 'Thanks for your order!\n#2207', '2207'],
  ['a license key', 'Thank you\nT8WM3-D4QX7-9PLK2', 'T8WM3-D4QX7-9PLK2'],
  ['after a request to quote it', 'Quote LP-77309 when you call', 'LP-77309'],
])('finds a code: %s', (_name, text, value) => {
  expect(detectItems(text)).toMatchObject([
    { kind: 'confirmation', value, label: null },
  ]);
});

test.each([
  ['a flight number', 'QF1542'],
  ['a capacity', '256GB'],
  ['a date', '04APR27'],
  ['an episode', 'S03E11'],
  ['a postcode', 'EC1A1BB'],
  ['a word and a number', 'We migrated everything to HTML5 today'],
  ['a model after its brand', 'Just bought a Canon G7X3M today'],
  ['a model on a product page', 'Compare models\nX90L4K'],
  ['a list of names', 'Online now\nZ3R0K\nN0V4X\nK1LL3R'],
  ['a fiscal period', 'FY27Q3'],
  ['a chemical formula', 'C2H6O'],
  ['dimensions', '16X20X1'],
  ['a stylized user name', 'Online now\nS1LENT'],
  ['a list with short names', 'Drops\nD3K2\n5HTP\nB6D3X'],
  [
    'a count on a verification screen',
    'Confirm your email to join 481920 members',
  ],
])('finds no code in %s', (_name, text) => {
  expect(detectItems(text)).toEqual([]);
});
