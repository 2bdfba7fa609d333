import initSqlJs, { type Database } from 'sql.js';
import { createSqlJsConnection } from '../../dev/sqlite/createSqlJsConnection';
import { NewerSchemaError, prepareDatabase } from './prepareDatabase';
import { SCHEMA_REVISIONS } from './schemaRevisions';

const FIRST = { version: 1, statements: ['CREATE TABLE notes (text TEXT)'] };
const SECOND = {
  version: 2,
  statements: ["INSERT INTO notes VALUES ('second')"],
};

let sqlite: Database;

beforeEach(async () => {
  sqlite = new (await initSqlJs()).Database();
});

const prepare = (revisions?) =>
  prepareDatabase(createSqlJsConnection(sqlite), revisions);
const selectValue = (sql: string) => sqlite.exec(sql)[0].values[0][0];

it('has revisions that are numbered from 1 without a gap', () => {
  expect(SCHEMA_REVISIONS.map(({ version }) => version)).toEqual(
    SCHEMA_REVISIONS.map((_, index) => index + 1),
  );
});

it('brings an empty file to the latest revision', async () => {
  await prepare();
  expect(selectValue('PRAGMA user_version')).toBe(SCHEMA_REVISIONS.length);
});

it.each([
  ['foreign_keys', 1],
  ['secure_delete', 1],
  ['temp_store', 2],
])('sets %s to %d', async (name, expected) => {
  await prepare();
  expect(selectValue(`PRAGMA ${name}`)).toBe(expected);
});

it('does not write to a current database', async () => {
  await prepare();
  const file = Buffer.from(sqlite.export());
  await prepare();
  expect(file.equals(sqlite.export())).toBe(true);
});

it('applies only the missing revisions', async () => {
  await prepare([FIRST]);
  await prepare([FIRST, SECOND]);
  await prepare([FIRST, SECOND]);
  expect(selectValue('SELECT count(*) FROM notes')).toBe(1);
});

it('rolls back a failed revision and keeps the ones before it', async () => {
  const failing = {
    ...SECOND,
    statements: [...SECOND.statements, 'DROP TABLE missing'],
  };
  await expect(prepare([FIRST, failing])).rejects.toThrow('no such table');
  expect(selectValue('PRAGMA user_version')).toBe(1);
  expect(selectValue('SELECT count(*) FROM notes')).toBe(0);
});

it('refuses a database with a later revision', async () => {
  await prepare([FIRST, SECOND]);
  await expect(prepare([FIRST])).rejects.toThrow(NewerSchemaError);
});
