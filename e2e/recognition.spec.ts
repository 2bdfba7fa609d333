import {
  getButton,
  openEmptyApp,
  openTab,
  waitForCaptures,
} from './screens/appActions';
import { expect, test } from './support/fixtures';

const SCREENS = [
  {
    name: 'a sign-in message with a masked card',
    text: 'Messages\nCard ending 0931, your code is 771204.\nIt expires in 10 minutes.',
    actions: ['Copy 771204'],
  },
  {
    name: 'a dark two-column booking',
    html: `<style>body { background: #101418; color: #eee } td { padding: 8px 16px }</style>
      <h2>Your stay is booked</h2>
      <table><tr><td>Confirmation</td><td><b>HXKQPL</b></td></tr>
      <tr><td>Total</td><td>$412.50</td></tr>
      <tr><td>Front desk</td><td>(312) 555-0119</td></tr></table>`,
    actions: ['Copy HXKQPL', 'Call (312) 555-0119'],
  },
  {
    name: 'a contact card',
    text: 'Fern Dental\n2210 Maple Ave\nAustin, TX 78704\ndesk@example.com\nwww.example.org/visit',
    actions: [
      'Map 2210 Maple Ave, Austin, TX 78704',
      'Email desk@example.com',
      'Open example.org/visit',
    ],
  },
  {
    name: 'a Wi-Fi card',
    text: 'Guest Wi-Fi\nNetwork: Cedar Cafe\nPassword: MochaBean77',
    actions: ['Copy MochaBean77'],
  },
  {
    name: 'a product page with nothing to lift',
    text: 'Barcode scanner, 2140 units\n512GB storage\nValid 2027-01-10 - 2027-02-10',
    actions: [],
  },
];

for (const { name, actions, ...content } of SCREENS) {
  test(`real OCR lifts the items of ${name}`, async ({ preview }) => {
    await openEmptyApp(preview);

    await preview.addScreenshot(content);
    await preview.openApp();
    await waitForCaptures(preview, 'Today');
    await openTab(preview, 'Lifted');

    for (const action of actions) {
      await expect(getButton(preview, action)).toBeVisible();
    }
    await expect(preview.screen.getByTestId('lifted-row')).toHaveCount(
      actions.length,
    );
  });
}
