import {
  BOOKING_TEXT,
  CLEAN_LINK,
  CODE,
  OTHER_CLEAN_LINK,
  OTHER_TRACKED_LINK,
  PHONE,
  TRACKED_LINK,
} from '../../test/usecases/samples';
import { launchApp, type TestApp } from '../../test/usecases/TestApp';
import { deleteRecord, purgeDeletions } from '../usecases/history/deleteRecord';
import { setRecordPinned } from '../usecases/history/setRecordPinned';

const EMAIL = 'desk@hotel.example';
const URL_ITEM = 'https://hotel.example/rooms';
const NEWEST_FIRST = [
  URL_ITEM,
  EMAIL,
  OTHER_CLEAN_LINK,
  CODE,
  PHONE,
  CLEAN_LINK,
];

let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
  await app.copyAndReopen(TRACKED_LINK);
  await app.captureAndReopen(BOOKING_TEXT);
  await app.copyAndReopen(OTHER_TRACKED_LINK);
  await app.captureAndReopen(`Café Lumière\n${URL_ITEM}\n${EMAIL}`);
});

describe('order', () => {
  it('is newest first, with the items of a capture in reading order', async () => {
    expect(await app.listValues()).toEqual(NEWEST_FIRST);
  });

  it('puts pinned entries first, the latest pin on top, across a restart', async () => {
    await app.pin(EMAIL);
    await app.pin(CLEAN_LINK);
    await app.pin(PHONE);
    await app.launch();
    expect(await app.listValues()).toEqual([
      PHONE,
      CLEAN_LINK,
      EMAIL,
      URL_ITEM,
      OTHER_CLEAN_LINK,
      CODE,
    ]);
  });

  it('returns an unpinned entry to its position', async () => {
    await app.pin(PHONE);
    await setRecordPinned(app.dependencies, await app.getRecord(PHONE), false);
    expect(await app.listValues()).toEqual(NEWEST_FIRST);
  });

  it('does not move the items of a pinned capture', async () => {
    await app.pin(BOOKING_TEXT);
    expect(await app.listValues()).toEqual(NEWEST_FIRST);
  });

  it('uses the time of the screenshot, not of its import', async () => {
    const { clock, photoLibrary } = app.device;
    photoLibrary.addScreenshot('old@hotel.example', {
      createdAtMs: clock.timeMs - 60_000,
    });
    await app.reopen();
    expect(await app.listValues()).toEqual([
      ...NEWEST_FIRST,
      'old@hotel.example',
    ]);
  });

  it.each([1, 3, 4])(
    'makes a page of %d a prefix of the whole list',
    async limit => {
      expect(await app.listValues('', null, limit)).toEqual(
        NEWEST_FIRST.slice(0, limit),
      );
    },
  );
});

describe('the kind filter', () => {
  it.each([
    ['url', [URL_ITEM, OTHER_CLEAN_LINK, CLEAN_LINK]],
    ['phone', [PHONE]],
    ['wifi', []],
  ] as const)('%s lists %j', async (kind, expected) => {
    expect(await app.listValues('', kind)).toEqual(expected);
  });

  it('combines with a search', async () => {
    expect(await app.listValues('hotel', 'email')).toEqual([EMAIL]);
  });
});

describe('search', () => {
  it.each([
    ['a value in another case', 'k7qx', [CODE]],
    ['a label', 'booking REF', [CODE]],
    ['a normalized value', '5550102288', [PHONE]],
    ['a link', 'SHOP.example', [CLEAN_LINK]],
    [
      'links and items together',
      'https',
      [URL_ITEM, OTHER_CLEAN_LINK, CLEAN_LINK],
    ],
    [
      'every item of a screenshot through its text',
      'lumiere',
      [URL_ITEM, EMAIL],
    ],
    ['nothing for terms in different records', 'lumiere k7qx', []],
    ['nothing for a removed parameter', 'fbclid', []],
  ])('finds %s', async (_, query, expected) => {
    expect(await app.listValues(query)).toEqual(expected);
  });

  it('does not find the items of a deleted capture', async () => {
    await deleteRecord(app.dependencies, await app.getRecord(BOOKING_TEXT));
    expect(await app.listValues(CODE)).toEqual([]);
  });

  it('gives the same result before and after a deleted item is purged', async () => {
    await deleteRecord(app.dependencies, await app.getRecord(CODE));
    const valuesBeforePurge = await app.listValues(CODE);
    await purgeDeletions(app.dependencies);
    expect(await app.listValues(CODE)).toEqual(valuesBeforePurge);
  });
});
