import { cleanUrl } from '../../../src/links/cleanUrl';
import { upsertLink } from '../../../src/repositories/linkRepository';
import { createDependencies } from '../../../src/usecases/createDependencies';
import { toTimestamp } from '../../../src/utils/toTimestamp';
import { changeDevice, device } from './device';

/** Counts the rows of `table`, including those that are marked for deletion. */
export function countStoredRows(table: string): number {
  const [{ values }] = device.sqlite.exec(`SELECT count(*) FROM ${table}`);
  return values[0][0];
}

/** Makes every write fail, as on a full disk, until the returned function is called. */
export function rejectWrites(): () => void {
  device.sqlite.run('PRAGMA query_only = ON');
  return () => device.sqlite.run('PRAGMA query_only = OFF');
}

/** Makes every statement fail until the returned function is called. */
export function rejectStatements(): () => void {
  const spy = jest.spyOn(device.sqlite, 'prepare').mockImplementation(() => {
    throw new Error('disk I/O error');
  });
  return () => spy.mockRestore();
}

/** Holds the running app's queries until the returned function is called. */
export async function pauseQueries(): Promise<() => Promise<void>> {
  const connection = await device.openDatabase.mock.results.at(-1).value;
  const { execute } = connection;
  let resume;
  const resumption = new Promise(resolve => (resume = resolve));
  connection.execute = (sql, parameters) =>
    resumption.then(() => execute(sql, parameters));
  return () => changeDevice(resume);
}

/** Stores `shop.example/1`, the newest, to `shop.example/<count>` while the app is closed. */
export async function storeLinks(count: number): Promise<void> {
  const { database } = await createDependencies(device);
  for (let position = 1; position <= count; position += 1) {
    const original = `https://shop.example/${position}?fbclid=abc`;
    await upsertLink(database, {
      ...cleanUrl(original),
      original,
      source: 'clipboard',
      createdAt: toTimestamp(device.clock.timeMs - position),
    });
  }
  await database.close();
}
