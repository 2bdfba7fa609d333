import { createRandom } from '../../bench/createRandom';
import { launchApp, type TestApp } from '../../test/usecases/TestApp';
import { deleteRecord, purgeDeletions } from '../usecases/history/deleteRecord';

let app: TestApp;

function readFileText() {
  return Buffer.from(app.device.sqlite.export()).toString('latin1');
}

/** Texts of uneven length make pages split, which leaves stale copies of rows. */
async function storeMixedCaptures() {
  const { nextInteger } = createRandom(4);
  for (let batch = 0; batch < 10; batch += 1) {
    const texts = Array.from({ length: 30 }, (_, index) => {
      const padding = 'word '.repeat(nextInteger(120));
      const name = nextInteger(4) === 0 ? 'secret' : 'kept';
      return `${padding}${name}${batch}x${index}@mail.example`;
    });
    await app.captureAndReopen(...texts);
  }
}

async function purgeCaptures(query: string) {
  for (const capture of await app.listCaptures(query)) {
    await deleteRecord(app.dependencies, capture);
    await purgeDeletions(app.dependencies);
  }
}

function countRebuilds(execute) {
  return execute.mock.calls.filter(([sql]) => sql === 'VACUUM').length;
}

beforeEach(async () => {
  app = await launchApp();
});

test('no text of purged captures is in the file after the app is left', async () => {
  await storeMixedCaptures();
  await purgeCaptures('secret');

  await app.reopen();

  expect(readFileText().match(/secret\d+x\d+/g)).toBeNull();
});

test('a rebuild that is due survives a restart, and runs once', async () => {
  await app.captureAndReopen('secret');
  await purgeCaptures('secret');
  await app.launch();
  const execute = jest.spyOn(app.dependencies.database, 'execute');

  await app.reopen();
  await app.reopen();

  expect(countRebuilds(execute)).toBe(1);
});

test('the file is not rebuilt when nothing was deleted', async () => {
  const execute = jest.spyOn(app.dependencies.database, 'execute');

  await app.captureAndReopen('kept');

  expect(countRebuilds(execute)).toBe(0);
});
