import { BOOKING_TEXT, CODE } from '../../test/usecases/samples';
import { installApp, launchApp } from '../../test/usecases/TestApp';
import { NewerSchemaError } from '../database/prepareDatabase';
import { SCHEMA_REVISIONS } from '../database/schemaRevisions';
import { deleteRecord } from './history/deleteRecord';

/** It has a marked row, which a launch would purge. */
async function createNewerFile() {
  const app = await launchApp();
  await app.captureAndReopen(BOOKING_TEXT);
  await deleteRecord(app.dependencies, await app.getRecord(CODE));
  app.device.sqlite.run(`PRAGMA user_version = ${SCHEMA_REVISIONS.length + 1}`);
  return app.device.sqlite.export();
}

it('refuses a database from a newer version and leaves it byte-identical', async () => {
  const file = await createNewerFile();
  const app = await installApp(file.slice());
  await expect(app.launch()).rejects.toThrow(NewerSchemaError);
  expect(Buffer.from(file).equals(app.device.sqlite.export())).toBe(true);
});

it('closes the connection to a damaged file', async () => {
  const app = await installApp(new Uint8Array(8192).fill(7));
  await expect(app.launch()).rejects.toThrow('not a database');
  const connection = await app.device.openDatabase.mock.results[0].value;
  await expect(connection.execute('SELECT 1')).rejects.toThrow('closed');
});
