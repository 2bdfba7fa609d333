import { detectItems } from '../detectItems';

test.each([
  ['1Z999AA10123456784', '1Z999AA10123456784', 'UPS'],
  ['Sent as 1Z 999 AA1 01 2345 6784 today', '1Z999AA10123456784', 'UPS'],
  ['9400 1112 0108 0805 4830 16', '9400111201080805483016', 'USPS'],
  ['9400 1112 0108 0805\n4830 16', '9400111201080805483016', 'USPS'],
  ['Item LZ 204 817 735 GB', 'LZ204817735GB', 'Royal Mail'],
  ['12999AA10123456784', '1Z999AA10123456784', 'UPS'],
  ['IZ999AA10123456784', '1Z999AA10123456784', 'UPS'],
  ['Tracking 12999AA10123456785', '12999AA10123456785', null],
  ['RR204817735DE', 'RR204817735DE', null],
  ['Order TBA204817735000', 'TBA204817735000', 'Amazon'],
  ['530918274401', '530918274401', 'FedEx'],
  ['530918274406', '530918274406', null],
  ['DHL\nWaybill 7730912448', '7730912448', 'DHL'],
  ['Sent with DPD 15501190773091', '15501190773091', 'DPD'],
  ['Tracking number\nQX77309124ZT', 'QX77309124ZT', null],
  ['Shipped today\nLP00773091244801', 'LP00773091244801', null],
  ['Tracking 5309 1827 4406 2 items', '530918274406', null],
  ['Tracking 9400-1112-0108-0805-4830-16', '9400111201080805483016', 'USPS'],
  ['Canpar\nPIN 530918274406', '530918274406', 'Canpar'],
])('finds the tracking number in %j', (text, normalized, label) => {
  expect(detectItems(text, 'US')).toMatchObject([
    { kind: 'tracking', normalized, label },
  ]);
});

test.each([
  ['a barcode on a receipt', 'Subtotal 8.20\n036000291452'],
  ['a barcode with a price', '036000291452 TISSUES 2.49'],
  ['a payment card', '378282246310005'],
  ['a labeled serial number', 'IMEI 490154203237518'],
  ['the end of an IBAN', 'DE89 3704 0044 0532 0130 00'],
  ['a timetable row', '0705 0735 0805'],
  ['a measurement', 'About 530918274406 km'],
  ['a truncated number', 'Tracking 1Z999AA101234…'],
])('finds no tracking number in %s', (_name, text) => {
  expect(detectItems(text, 'US')).toEqual([]);
});
