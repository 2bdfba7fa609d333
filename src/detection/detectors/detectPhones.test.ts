import { detectItems } from '../detectItems';

test.each([
  ['Booked? Then call +1 555 010 2288 today', '+1 555 010 2288'],
  ['Our office is +44 (0)20 7946 0123 24 hours a day', '+44 (0)20 7946 0123'],
  ['Bakery (206) 555-0173 open late', '(206) 555-0173'],
  ['Bakery (206-555-0173) open late', '206-555-0173'],
  ['Bakery 206.555.0173', '206.555.0173'],
  ['Bakery 2065550173', '2065550173'],
  ['Seattle 98101 206-555-0173', '206-555-0173'],
  ['Bakery 0117 496 0321', '0117 496 0321'],
  ['Bakery (08) 5550 1234', '(08) 5550 1234'],
  ['Boulangerie 01 99 00 12 34', '01 99 00 12 34'],
  ['Bakery 555-0173', '555-0173'],
  ['Tel: 6123 4567', '6123 4567'],
  ['Flowers 1-800-555-ROSE', '1-800-555-ROSE'],
  ['To order 800-555-0173', '800-555-0173'],
  ['5550102288', '5550102288'],
  ['Call 020 7946 0123 24 hours a day', '020 7946 0123'],
  ['Call +65 6123 4567 9 to 5', '+65 6123 4567'],
  ['Call +44 20 7946\n0123 today', '+44 20 7946\n0123'],
  ['Call (206)\n555-0173 today', '(206)\n555-0173'],
  ['Call 206-555-\n0173 today', '206-555-\n0173'],
  ['Flowers 1-800-MY-ROSES', '1-800-MY-ROSES'],
])('finds the phone number in %j', (text, value) => {
  expect(detectItems(text, 'US')).toMatchObject([{ kind: 'phone', value }]);
});

test.each([
  ['a date range', 'Valid 2027-01-10 - 2027-02-10'],
  ['a date', 'Updated 10.01.2027'],
  ['a year range', 'Studied 2016 - 2020'],
  ['coordinates', '47.6062, -122.3321'],
  ['a signed amount', 'Deposit +12,400.00'],
  ['a price', 'Sold for $2065550173'],
  ['a ZIP+4', 'Mailed to 98101-2207'],
  ['an ISBN', 'ISBN 0306406152'],
  ['an IP address', 'Gateway 192.168.100.254'],
  ['a timetable row', 'Weekdays 0715 0745 0815'],
  ['a range', 'Normal 500-1500'],
  ['an account number', 'Account number 2065550173'],
  ['a payment card', 'Visa 4242 4242 4242 4242'],
  ['a number with a misread digit', 'Call +1 (206) 555-O173'],
  ['a round gain', 'Profit +3 400 000'],
  ['a lottery draw', 'Lotto\n03 12 25 31 44'],
  ['a page range', 'Pages 987-1042'],
])('finds no phone number in %s', (_name, text) => {
  expect(detectItems(text, 'US')).toEqual([]);
});

test.each([
  ['+44 (0)20 7946 0123', 'US', '+442079460123'],
  ['(415) 555-0187', 'US', '+14155550187'],
  ['(415) 555-0187', 'us', '+14155550187'],
  ['(415) 555-0187', 'CH', '4155550187'],
  ['(415) 555-0187', 'DE', '4155550187'],
  ['(415) 555-0187', 'ZZ', '4155550187'],
  ['(415) 555-0187', 'constructor', '4155550187'],
  ['(415) 555-0187', undefined, '4155550187'],
  ['020 7946 0123', 'GB', '+442079460123'],
  ['020 7946 0123', 'US', '02079460123'],
  ['1-800-555-ROSE', 'US', '+18005557673'],
  ['(415) 555-0187', 'MX', '4155550187'],
  ['(347) 555-0187', 'IT', '3475550187'],
  ['+44 020 7946 0123', 'US', '+442079460123'],
  ['+44 ( 0 ) 20 7946 0123', 'US', '+442079460123'],
  ['+39 06 5550 0123', 'US', '+390655500123'],
  ['1-800-555-ROSES', 'US', '+18005557673'],
])('normalizes %s in region %s to %s', (text, regionCode, normalized) => {
  expect(detectItems(text, regionCode)).toMatchObject([{ normalized }]);
});
