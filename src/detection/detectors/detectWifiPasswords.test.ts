import { detectItems } from '../detectItems';

test.each([
  [
    'Network: Larkspur Guest\nPassword: Oat&Honey7!',
    'Oat&Honey7!',
    'Larkspur Guest',
  ],
  ['Network Larkspur\nPassword Honeycomb', 'Honeycomb', 'Larkspur'],
  ['Network Password\nLarkspur oatmilk77', 'oatmilk77', 'Larkspur'],
  ['Network\nPassword\nLarkspur 5G\noatmilk77', 'oatmilk77', 'Larkspur 5G'],
  ['Wi-Fi password\n77309124', '77309124', null],
  ['the wifi password is oatmilk77.', 'oatmilk77', null],
  ['Wifi: Larkspur / pw: oatmilk77', 'oatmilk77', 'Larkspur'],
  [
    'SSID: Larkspur\nWPA2 key: T8WM3D4Q\nAdmin password: Q7TX22MP',
    'T8WM3D4Q',
    'Larkspur',
  ],
  ['Wi-Fi passphrase: green tea kettle', 'green tea kettle', null],
  ['The wifi password is "tea for two".', 'tea for two', null],
  ['Wi-Fi password: Green Kettle77', 'Green Kettle77', null],
  ['The wifi password is: green tea kettle', 'green tea kettle', null],
  ['Wi-Fi password: welcome home 22', 'welcome home 22', null],
  ['Wi-Fi password: honeycomb all lowercase', 'honeycomb', null],
  ['Wi-Fi password: oatmilk77.', 'oatmilk77', null],
  ["what's the wifi password?\nit's oatmilk77", 'oatmilk77', null],
  ['Wi-Fi access code: OATMILK77', 'OATMILK77', null],
])('finds the password in %j', (text, normalized, label) => {
  expect(detectItems(text)).toMatchObject([
    { kind: 'wifi', value: normalized, normalized, label },
  ]);
});

test.each([
  ['a screen that is not about Wi-Fi', 'Sign in\nPassword: oatmilk77'],
  ['a message', 'Free Wi-Fi\nNo password required'],
  ['an instruction', 'Wi-Fi password: ask at reception'],
  ['a heading that starts with Key', 'Wireless mouse\nKey benefits'],
  ['a phrase that starts with Pass', 'Travel router\nPass anywhere'],
  ['a masked field', 'Wi-Fi\nPassword ••••••••'],
  ['an empty field above a button', 'Wi-Fi\nPassword\nAdvanced options'],
])('finds no password in %s', (_name, text) => {
  expect(detectItems(text)).toEqual([]);
});
