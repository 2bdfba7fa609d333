import {
  BOOKING_TEXT,
  CLEAN_LINK,
  CODE,
  PHONE,
  TRACKED_LINK,
} from '../../test/usecases/samples';
import { launchApp } from '../../test/usecases/TestApp';

test.each([
  ['code', [CODE]],
  ['phone', [PHONE]],
  ['link', [CLEAN_LINK]],
  ['wifi', ['oatmilk77']],
])('the kind name "%s" finds its rows', async (query, expectedValues) => {
  const app = await launchApp();
  await app.captureAndReopen(BOOKING_TEXT, 'Wi-Fi password: oatmilk77');
  await app.copyAndReopen(TRACKED_LINK);

  expect(await app.listValues(query)).toEqual(expectedValues);
});
