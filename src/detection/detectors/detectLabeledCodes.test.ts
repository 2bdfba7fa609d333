import { detectItems } from '../detectItems';

const getValues = text =>
  detectItems(text, 'US').map(({ kind, value }) => `${kind} ${value}`);

describe('a label and its value', () => {
  test.each([
    ['after a colon', 'Booking reference: T8WM3D', 'T8WM3D'],
    ['after a linking word', 'Your code is 604417.', '604417'],
    ['without a space', 'Reference51PQ7Z', '51PQ7Z'],
    ['on the next line', 'Confirmation code\nZRKTWB', 'ZRKTWB'],
    ['before the label', '271993 is your Orbit login code', '271993'],
    ['on the line before the label', '508113\nis your sign-in code', '508113'],
    [
      'later in the sentence',
      'The OTP for your payment of $42.00 at Larkspur is 338120.',
      '338120',
    ],
    [
      'alone below a sentence',
      'Enter this code to continue.\nIt expires soon.\n90417',
      '90417',
    ],
    [
      'in a row of values',
      'Flight Seat Booking ref\nNZ281 14C P4XR8N',
      'P4XR8N',
    ],
    [
      'below stacked headings',
      'Order no.\nPlaced\nTotal\nAU7730912\n3 Feb 2027\n$18.00',
      'AU7730912',
    ],
    [
      'after a masked card',
      'Card 4512 **** **** 0931, your code is 771204',
      '771204',
    ],
    ['above another identifier', 'Booking ref\nP4XR8N\n7730912', 'P4XR8N'],
    ['with slashes', 'Quote reference LP/27/00913', 'LP/27/00913'],
    ['with hyphens', 'Order # 702-5518203-9917046', '702-5518203-9917046'],
    ['that starts with a label term', 'Return number RMA-55120', 'RMA-55120'],
    ['with a separate prefix', 'Order ref WEB 7730912', 'WEB 7730912'],
    ['that is a word in capitals', 'Use promo code SUNSHINE', 'SUNSHINE'],
    ['in lower case', 'Confirmation # p3vx81qd', 'p3vx81qd'],
    [
      'before a dash and a clause',
      'Your code is 604417—do not share it',
      '604417',
    ],
    [
      'without the sender prefix',
      'G-604417 is your verification code',
      '604417',
    ],
    [
      'with the shape of a phone number',
      'Reservation number 2125550142',
      '2125550142',
    ],
    [
      'with the shape of a tracking number',
      'Transaction ID 530918274406',
      '530918274406',
    ],
    [
      'of a gift card',
      'Gift for you\nCard number 6035 7710 0492 1186',
      '6035 7710 0492 1186',
    ],
    ['of a meeting', 'Meeting at noon\nPassword: 771930', '771930'],
    ['in Spanish', 'Tu código de verificación es 5528', '5528'],
    ['in German', 'Ihr Sicherheitscode lautet 771930', '771930'],
    ['in Russian', 'Ваш код: 5528', '5528'],
    ['in Chinese', '您的验证码是771930，请勿泄露', '771930'],
    [
      'above a sentence that refers to it',
      '604417\nUse this code to sign in',
      '604417',
    ],
    [
      'after a warning',
      'Never share this code. We will not ask for it. 604417',
      '604417',
    ],
    ['after a change', 'Your PIN for voicemail was reset to 5528', '5528'],
    ['with a prefix and three digits', 'Booking ref: WKD 482', 'WKD 482'],
    [
      'with a full stop after its prefix',
      'Order ID ORD.5528-7730',
      'ORD.5528-7730',
    ],
  ])('%s', (_name, text, expectedValue) => {
    expect(getValues(text)).toEqual([`confirmation ${expectedValue}`]);
  });

  test('two groups of capitals are one value', () => {
    expect(detectItems('Code: WXKP QRTM')).toMatchObject([
      { normalized: 'WXKPQRTM' },
    ]);
  });

  test('side-by-side labels take their values in order', () => {
    expect(detectItems('Booking number PIN\n7730912448 5528')).toMatchObject([
      { value: '7730912448', label: 'Booking number' },
      { value: '5528', label: 'PIN' },
    ]);
  });

  test('a plural label takes a list', () => {
    expect(getValues('Backup codes\n5528-1190\n7730-9124')).toEqual([
      'confirmation 5528-1190',
      'confirmation 7730-9124',
    ]);
  });
});

describe('no code', () => {
  test.each([
    ['a label inside a word', 'Barcode scanner, 2140 units'],
    ['another kind of code', 'Error code 40312\nZIP code 60614'],
    ['a count', 'Order 2400 units'],
    ['a date', 'Booking 14MAR27'],
    ['a price', 'Your code is $1500 off'],
    ['an amount', 'Down payment 64000'],
    ['a word of the interface', 'BOOKING REFERENCE\nPASSENGER'],
    ['a placeholder', 'Enter your code\n000000'],
    ['a member number', 'Member no. 773091244'],
    ['a button above a figure', 'Change PIN\nDaily limit\n2500'],
    ['code as a verb', 'Learn to code\n20418'],
    ['a phone number ending', 'We sent a code to the phone ending in 0187'],
    ['a title with a year', 'Civil Code 1942'],
    ['a version below a button', 'PIN\n12.0.1'],
  ])('%s', (_name, text) => {
    expect(getValues(text)).toEqual([]);
  });
});

test.each([
  ['Code: 508 113', '508113'],
  ['Code: 508-113', '508113'],
  ['Your code\n5 0 8 1 1 3', '508113'],
  ['Passcode: aB3dE9', 'aB3dE9'],
  ['Claim code Q7TX-22MPLA', 'Q7TX-22MPLA'],
  ['Order 508-113', '508-113'],
  ['Order G-60441', 'G-60441'],
  ['Order # 702-5518203-\n9917046', '702-5518203-9917046'],
])('normalizes %j to %s', (text, normalized) => {
  expect(detectItems(text)).toMatchObject([{ normalized }]);
});

test.each([
  ['Booking ref T8WM3D', 'Booking ref'],
  ['ORDER NO. 7730912', 'Order number'],
  ['Res# 7730912', 'Reservation number'],
  ['Your verification code is 604417', 'Verification code'],
  ['booking id: 7730912', 'Booking ID'],
  ['Gate code #5528', 'Gate code'],
])('captions %j as %s', (text, label) => {
  expect(detectItems(text)).toMatchObject([{ label }]);
});
