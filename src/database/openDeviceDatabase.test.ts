import { resetDevice } from '../../test/deviceDoubles';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import { openDeviceDatabase } from './openDeviceDatabase';

const INSERT_NOTE = 'INSERT INTO notes VALUES (?)';
const SELECT_NOTES = 'SELECT body FROM notes';

let connection;

beforeEach(async () => {
  await resetDevice();
  connection = await openDeviceDatabase('database');
  await connection.execute('CREATE TABLE notes (body TEXT)');
});

test('binds parameters and returns rows', async () => {
  await connection.execute(INSERT_NOTE, ["it's"]);
  await connection.execute(INSERT_NOTE, [null]);

  expect(await connection.execute(SELECT_NOTES)).toEqual([
    { body: "it's" },
    { body: null },
  ]);
});

test('commits a transaction and returns its result', async () => {
  const result = await connection.runTransaction(async transaction => {
    await transaction.execute(INSERT_NOTE, ['kept']);
    return 'done';
  });

  expect(result).toBe('done');
  expect(await connection.execute(SELECT_NOTES)).toEqual([{ body: 'kept' }]);
});

test('rolls a failed transaction back before the next statement', async () => {
  const failure = connection.runTransaction(async transaction => {
    await transaction.execute(INSERT_NOTE, ['discarded']);
    throw new Error('Invalid note');
  });
  const rows = connection.execute(SELECT_NOTES);

  await expect(failure).rejects.toThrow('Invalid note');
  expect(await rows).toEqual([]);
});

test('runs VACUUM, which SQLite refuses inside a transaction', async () => {
  expect(await connection.execute('VACUUM')).toEqual([]);
});

test('finishes pending statements before it closes', async () => {
  connection.execute(INSERT_NOTE, ['pending']);
  await connection.close();

  const reopened = await openDeviceDatabase('database');

  expect(await reopened.execute(SELECT_NOTES)).toEqual([{ body: 'pending' }]);
});

test('rejects a statement after close', async () => {
  await connection.close();

  await expect(connection.execute(SELECT_NOTES)).rejects.toThrow('not open');
});

test('ignores close on a connection that was replaced', async () => {
  const replacement = await openDeviceDatabase('database');

  await connection.close();

  expect(await replacement.execute(SELECT_NOTES)).toEqual([]);
});

test('opens while a previous runtime holds the native connection', async () => {
  await connection.close();
  NitroSQLite.native.open('winnow.sqlite', 'database');

  const reopened = await openDeviceDatabase('database');

  expect(await reopened.execute(SELECT_NOTES)).toEqual([]);
});

test('opens again after a failed open', async () => {
  jest.spyOn(NitroSQLite.native, 'open').mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(openDeviceDatabase('database')).rejects.toThrow('unable');

  const reopened = await openDeviceDatabase('database');

  expect(await reopened.execute(SELECT_NOTES)).toEqual([]);
});
