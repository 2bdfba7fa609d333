import { detectItems } from '../detectItems';

test.each([
  '48 Linden Avenue',
  '1200 W 8th St NW',
  '48 Linden Ave, Apt 3B, Salem, OR 97301-2207',
  '48 LINDEN AVE\nSALEM OR 97301',
  '48 Linden Ave\nSuite 200\nSalem, Oregon 97301',
  '48 Linden Ave, Salem, OR',
  '48 Linden\nAvenue, Salem, OR 97301',
  '7700 County Road 12, Foley, AL 36535',
  '310 El Camino Real, Belmont, CA 94002',
  '3810 S Interstate 35, Waco, TX 76706',
  '21500 CA-1, Big Sur, CA 93920',
  '3 The Green, York YO1 7HH',
  'P.O. Box 77, Salem, OR 97301',
  "Flat 2, 9 St Mary's Road\nYork\nYO1 7HH",
  'Ivy Cottage, Back Lane\nMalham BD23 4DA',
  '500-120 King St W, Toronto, ON M5H 1A1',
  '310 rue Sainte-Anne, Québec, QC G1R 3X3',
  '4/18 Wattle Cres, Glebe NSW 2037',
  'Lindenstraße 7, 10969 Berlin',
  '48 1/2 Linden Ave, Salem, OR 97301',
  '48 Linden Ave NW, Washington, D.C. 20001',
  '48 Linden Ave, St. Paul, MN',
  '48 Linden Road, Clifton, Bristol',
  'Suite 500 - 120 King St W, Toronto, ON M5H 1A1',
])('finds the whole address %j', value => {
  expect(detectItems(`Deliver to\n${value}\nLeave at the door`)).toMatchObject([
    { kind: 'address', value },
  ]);
});

test.each([
  ["we're at 48 Linden Ave. Come up", '48 Linden Ave'],
  ['its 48 linden street btw', '48 linden street'],
  ['0.4 mi 48 Linden Ave', '48 Linden Ave'],
  ['See you at 48 Linden Ave, Salem. Reply C', '48 Linden Ave, Salem'],
  ['48 Linden Ave, Tuesday at 5', '48 Linden Ave'],
  ['party at 48 Linden st apt 3', '48 Linden st apt 3'],
])('finds the address in the sentence %j', (text, value) => {
  expect(detectItems(text)).toMatchObject([{ kind: 'address', value }]);
});

test.each([
  ['prose', 'a 10 minute drive on the main road'],
  ['a headline', '7 Ways Main Street Recovered'],
  ['a product', '4 TB Portable Hard Drive'],
  ['a title', 'Watch the trailer\n13 Harrow Lane'],
  ['a direction', 'Take exit 9 Linden Avenue'],
  ['a time', '10:15 Linden Avenue'],
  ['a ranking', '1 Harrow Lane\n2 Linden Avenue'],
])('finds no address in %s', (_name, text) => {
  expect(detectItems(text)).toEqual([]);
});

test('keeps addresses on consecutive lines apart', () => {
  expect(detectItems('48 Linden Ave\n1200 Main St')).toMatchObject([
    { value: '48 Linden Ave' },
    { value: '1200 Main St' },
  ]);
});

test('keeps the street when a code follows in the position of a town', () => {
  expect(detectItems('48 Linden Ave, Code 5528')).toMatchObject([
    { value: '48 Linden Ave' },
    { value: '5528' },
  ]);
});

test('does not take an order number above an address as its unit', () => {
  expect(detectItems('Order #21984\n48 Linden Ave')).toMatchObject([
    { value: '21984' },
    { value: '48 Linden Ave' },
  ]);
});

test('normalizes an address to one line', () => {
  expect(
    detectItems('48 Linden Ave,\nSuite 200\nSalem, OR 97301'),
  ).toMatchObject([
    { normalized: '48 Linden Ave, Suite 200, Salem, OR 97301' },
  ]);
});
