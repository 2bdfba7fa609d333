import { observeConnection } from '../../test/usecases/observeConnection';
import { BOOKING_TEXT, TRACKED_LINK } from '../../test/usecases/samples';
import { installApp, type TestApp } from '../../test/usecases/TestApp';
import type { SqlValue } from '../types/sql';
import { deleteRecord, purgeDeletions } from '../usecases/history/deleteRecord';
import { purgeAllMarkedRecords } from './historyRepository';
import { listCaptureItems } from './itemRepository';
import { findLink } from './linkRepository';
import { findCapture } from './screenshotRepository';

/** Scans whose cost does not grow with the history. */
const BOUNDED_SCANS = [
  /^SCAN app_state$/,
  /^SCAN json_each /,
  // These stop at the page limit.
  /^SCAN \w+ USING INDEX \w+_by_order$/,
];

let app: TestApp;
let statements: [string, SqlValue[]?][];

beforeEach(async () => {
  statements = [];
  app = await installApp();
  await app.launch({
    ...app.device,
    openDatabase: async () =>
      observeConnection(await app.device.openDatabase(), (...statement) =>
        statements.push(statement),
      ),
  });
  await app.captureAndReopen(BOOKING_TEXT);
  await app.copyAndReopen(TRACKED_LINK);
});

/** The plan steps of every statement that `operation` runs. */
async function explainOperation(operation: () => Promise<unknown>) {
  statements = [];
  await operation();
  return statements.flatMap(([sql, parameters]) => {
    const [plan] = app.device.sqlite.exec(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );
    return plan?.values.map(row => String(row[3])) ?? [];
  });
}

function filterSlowSteps(steps: string[]) {
  return steps.filter(
    step =>
      /^SCAN |TEMP B-TREE|AUTOMATIC/.test(step) &&
      !BOUNDED_SCANS.some(pattern => pattern.test(step)),
  );
}

it.each<[string, string[], () => Promise<unknown>]>([
  [
    'the Lifted list',
    ['cleaned_links_by_order', 'detected_items_by_order'],
    () => app.listEntries(),
  ],
  [
    'a kind filter',
    ['detected_items_by_kind'],
    () => app.listEntries('', 'phone'),
  ],
  [
    'the Captures list',
    ['captures_by_order', 'detected_items_by_capture'],
    () => app.listCaptures(),
  ],
  [
    'a Captures search',
    ['captures_by_order'],
    () => app.listCaptures('booking ref'),
  ],
  [
    'Link detail',
    ['sqlite_autoindex_cleaned_links_1 (id=?)'],
    () => findLink(app.dependencies.database, 'id'),
  ],
  [
    'a capture',
    ['sqlite_autoindex_captures_1 (id=?)'],
    () => findCapture(app.dependencies.database, 'id'),
  ],
  [
    'the items of a capture',
    ['detected_items_by_capture'],
    () => listCaptureItems(app.dependencies.database, 'id'),
  ],
  [
    'an import with recognition',
    [
      'imported_assets USING PRIMARY KEY',
      'captures_by_status (status=?)',
      'captures_by_status (status=? AND fail_count<?)',
    ],
    () => app.captureAndReopen(BOOKING_TEXT),
  ],
  [
    'the purge at launch',
    [
      'cleaned_links_by_deletion',
      'captures_by_deletion',
      'detected_items_by_deletion',
    ],
    () => purgeAllMarkedRecords(app.dependencies.database),
  ],
  [
    'the deletion of a capture',
    ['(capture_id=?)'],
    async () => {
      await deleteRecord(app.dependencies, { type: 'capture', id: 'id' });
      await purgeDeletions(app.dependencies);
    },
  ],
])(
  '%s uses %j, with no table scan or sort',
  async (_, indexNames, operation) => {
    const steps = await explainOperation(operation);
    expect(filterSlowSteps(steps)).toEqual([]);
    indexNames.forEach(name => expect(steps.join('\n')).toContain(name));
  },
);

it.each([null, 'url'] as const)(
  'a Lifted search with kind %s scans the captures once, with no sort',
  async kind => {
    const steps = await explainOperation(() =>
      app.listEntries('booking ref', kind),
    );
    expect(filterSlowSteps(steps)).toEqual(['SCAN captures']);
  },
);
