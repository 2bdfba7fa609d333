import { detectItems } from '../detectItems';

test.each([
  [
    'Write to Help+UK@Example.com.',
    'Help+UK@Example.com',
    'help+uk@example.com',
  ],
  ['Email:desk@example.org', 'desk@example.org', 'desk@example.org'],
  ['mailto:desk@example.org', 'desk@example.org', 'desk@example.org'],
  ['Desk <desk@example.org>', 'desk@example.org', 'desk@example.org'],
  [
    'desk@mail.\nexample.org',
    'desk@mail.\nexample.org',
    'desk@mail.example.org',
  ],
  [
    'Email: front_\ndesk@example.org',
    'front_\ndesk@example.org',
    'front_desk@example.org',
  ],
  [
    'Email: front.\ndesk@example.org',
    'front.\ndesk@example.org',
    'front.desk@example.org',
  ],
  ['Write to us.\ndesk@example.org', 'desk@example.org', 'desk@example.org'],
  ['see you\nsoon.\ndesk@example.org', 'desk@example.org', 'desk@example.org'],
  ['Email :desk@example.org', 'desk@example.org', 'desk@example.org'],
  ['desk@example.org.Thanks', 'desk@example.org', 'desk@example.org'],
])('finds the email address in %j', (text, value, normalized) => {
  expect(detectItems(text)).toMatchObject([
    { kind: 'email', value, normalized },
  ]);
});

test.each([
  ['a package version', 'left-pad@1.3.0'],
  ['an image file', 'logo@2x.png'],
  ['a masked address', 'Sent to d***k@example.org'],
  ['a payment handle', 'teastall@okbank'],
  ['a truncated address', 'desk@example.co...'],
])('finds no email address in %s', (_name, text) => {
  expect(detectItems(text)).toEqual([]);
});
