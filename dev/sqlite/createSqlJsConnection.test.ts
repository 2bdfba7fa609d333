import initSqlJs, { type Database } from 'sql.js';
import type { SqlConnection, SqlExecutor } from '../../src/types/sql';
import { createSqlJsConnection } from './createSqlJsConnection';

let sqlite: Database;
let connection: SqlConnection;

beforeEach(async () => {
  sqlite = new (await initSqlJs()).Database();
  connection = createSqlJsConnection(sqlite);
  await connection.execute('CREATE TABLE notes (text)');
});

const insertNote = (executor: SqlExecutor, text = 'note') =>
  executor.execute('INSERT INTO notes VALUES (?)', [text]);
const listNotes = () => connection.execute('SELECT text FROM notes');

it('binds parameters and returns rows by column name', async () => {
  expect(
    await connection.execute('SELECT ? AS a, ? AS b, ? AS c', [
      "é'🎉",
      7,
      null,
    ]),
  ).toEqual([{ a: "é'🎉", b: 7, c: null }]);
});

it('rejects several statements in one string', async () => {
  await expect(connection.execute('SELECT 1; SELECT 2')).rejects.toThrow(
    'several statements',
  );
});

it('accepts a semicolon in a literal or at the end', async () => {
  expect(await connection.execute("SELECT 'a; b' AS text;\n")).toEqual([
    { text: 'a; b' },
  ]);
});

it('commits a transaction and resolves to its result', async () => {
  const result = await connection.runTransaction(async transaction => {
    await insertNote(transaction);
    return 7;
  });
  expect(result).toBe(7);
  expect(await listNotes()).toEqual([{ text: 'note' }]);
});

it('rolls back a rejected transaction before a queued statement runs', async () => {
  const failure = connection.runTransaction(async transaction => {
    await insertNote(transaction);
    throw new Error('expected');
  });
  const notes = listNotes();
  await expect(failure).rejects.toThrow('expected');
  expect(await notes).toEqual([]);
});

it('rejects a transaction that awaits the connection', async () => {
  await expect(connection.runTransaction(listNotes)).rejects.toThrow(
    'deadlocks',
  );
});

it('rejects a statement on a transaction that has ended', async () => {
  const endedTransaction = await connection.runTransaction(
    async transaction => transaction,
  );
  await expect(insertNote(endedTransaction)).rejects.toThrow('has ended');
});

it('reports a full disk instead of the rollback error that follows', async () => {
  await connection.execute('PRAGMA max_page_count = 2');
  await expect(
    connection.runTransaction(transaction =>
      insertNote(transaction, 'a'.repeat(10_000)),
    ),
  ).rejects.toThrow('disk is full');
});

it('rejects a statement after close', async () => {
  await connection.close();
  await expect(listNotes()).rejects.toThrow('closed');
});

it('keeps the data for a new connection', async () => {
  await insertNote(connection);
  await connection.close();
  connection = createSqlJsConnection(sqlite);
  expect(await listNotes()).toEqual([{ text: 'note' }]);
});
