import fc from 'fast-check';
import { BOOKING_TEXT, CODE, PHONE } from '../../test/usecases/samples';
import { launchApp, type TestApp } from '../../test/usecases/TestApp';
import { deleteRecord } from '../usecases/history/deleteRecord';
import { listCaptureItems } from './itemRepository';
import { findCapture } from './screenshotRepository';

let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
});

describe('order', () => {
  beforeEach(() => app.captureAndReopen('first', 'second', 'third', 'fourth'));

  it('is the latest pin first, then the newest', async () => {
    await app.pin('second');
    await app.pin('first');
    expect(await app.listTexts()).toEqual([
      'first',
      'second',
      'fourth',
      'third',
    ]);
  });

  it('stops at the limit', async () => {
    expect(await app.listTexts('', 2)).toEqual(['fourth', 'third']);
  });
});

describe('the items of a capture', () => {
  const TEXT = `🎉 Call ${PHONE}\nBooking ref ${CODE}`;
  let captureId: string;

  beforeEach(async () => {
    await app.captureAndReopen(TEXT, BOOKING_TEXT);
    captureId = (await app.getRecord(TEXT)).id;
  });

  const listItems = () =>
    listCaptureItems(app.dependencies.database, captureId);

  async function listRangeTexts() {
    const { text, itemRanges } = await findCapture(
      app.dependencies.database,
      captureId,
    );
    return itemRanges.map(({ start, end }) => text.slice(start, end));
  }

  it('are listed in reading order', async () => {
    expect(await listItems()).toMatchObject([
      { value: PHONE },
      { value: CODE },
    ]);
  });

  it('have ascending ranges in UTF-16 indexes', async () => {
    expect(await listRangeTexts()).toEqual([PHONE, CODE]);
  });

  it('lose the range of a deleted item', async () => {
    const [phoneItem] = await listItems();
    await deleteRecord(app.dependencies, phoneItem);
    expect(await listRangeTexts()).toEqual([CODE]);
  });
});

describe('search', () => {
  it.each([
    ['Café Lumière', 'CAFE lumiere'],
    ['cafe', 'Café'],
    ['Cafe\u0301', 'café'],
    ['Hauptstraße', 'STRASSE'],
    ['МОСКВА', 'москва'],
    ['İstanbul', 'istanbul'],
    ['東京駅まで', '東京'],
    ['O’Hare', "o'hare"],
    ['gate opens\nat noon', '  noon   gate '],
  ])('finds "%s" by "%s"', async (text, query) => {
    await app.captureAndReopen(text, 'other');
    expect(await app.listTexts(query)).toEqual([text]);
  });

  it.each(['%', '_', '*', '?', '[', ']', '[x]', '[^a]', '\\', "'", '"'])(
    'treats %s as text',
    async symbol => {
      await app.captureAndReopen(`a${symbol}b`, 'axb', 'ab');
      expect(await app.listTexts(`a${symbol}b`)).toEqual([`a${symbol}b`]);
    },
  );

  it('accepts the 100 terms that fit the search field', async () => {
    await app.captureAndReopen(BOOKING_TEXT);
    expect(await app.listTexts('k '.repeat(100))).toEqual([BOOKING_TEXT]);
    expect(await app.listValues('k '.repeat(100))).toEqual([CODE]);
  });

  it('agrees with a substring test on random symbols', async () => {
    const symbol = fc.constantFrom(..."ab%_*?[]^\\'");
    const createWord = (maxLength: number) =>
      fc.string({ unit: symbol, minLength: 1, maxLength, size: 'max' });
    await app.captureAndReopen(
      ...fc.sample(createWord(30), { seed: 1, numRuns: 30 }),
    );
    const texts = await app.listTexts();

    await fc.assert(
      fc.asyncProperty(createWord(3), createWord(1), async (...terms) => {
        const [first, second] = terms;
        expect(await app.listTexts(`${first} ${second}`)).toEqual(
          texts.filter(text => text.includes(first) && text.includes(second)),
        );
      }),
      { seed: 2, numRuns: 150 },
    );
  });
});
