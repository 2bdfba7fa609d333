import { device, launchWithScreenshots } from './support/device';
import { listCardTexts, listRowValues } from './support/queries';
import { CODE } from './support/samples';
import { enterSearch, openTab, pressRow } from './support/userActions';

describe.each([
  ['Arabic', 'تم تأكيد رحلتك', 'رحلتك'],
  ['Hebrew', 'ההזמנה שלך אושרה', 'אושרה'],
  ['Japanese', 'ご予約ありがとうございます', '予約'],
  ['Korean', '예약이 완료되었습니다', '완료'],
])('a screenshot in %s', (_language, heading, word) => {
  const text = `${heading}\nBooking ref ${CODE}`;

  beforeEach(() => launchWithScreenshots(text, 'Your code is 771204'));

  test('is shown and copied unchanged', async () => {
    await openTab('Captures');

    await pressRow(new RegExp(heading));

    expect(listCardTexts()).toContain(text);
    expect(device.clipboard.text).toBe(text);
  });

  test('is found by one of its words', async () => {
    await enterSearch(word);

    expect(listRowValues()).toEqual([CODE]);
  });
});
