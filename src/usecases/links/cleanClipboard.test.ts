import { sha256 } from 'js-sha256';
import { captureWarnings } from '../../../test/usecases/captureWarnings';
import { holdNextCall } from '../../../test/usecases/holdNextCall';
import {
  CLEAN_LINK,
  OTHER_CLEAN_LINK,
  OTHER_TRACKED_LINK,
  TRACKED_LINK,
} from '../../../test/usecases/samples';
import { launchApp, type TestApp } from '../../../test/usecases/TestApp';
import { MAX_URL_LENGTH } from '../../links/limits';
import { readClipboardHash } from '../../repositories/appStateRepository';
import { findLink } from '../../repositories/linkRepository';
import { deleteRecord, purgeDeletions } from '../history/deleteRecord';
import { updateSetting } from '../updateSetting';
import { copyOriginalLink, copyValue } from './writeClipboard';

const warnings = captureWarnings();
let app: TestApp;
let clipboard: TestApp['device']['clipboard'];

beforeEach(async () => {
  app = await launchApp();
  clipboard = app.device.clipboard;
  clipboard.readText.mockClear();
});

describe('a copied link with trackers', () => {
  beforeEach(() => app.copyAndReopen(TRACKED_LINK));

  it('is replaced by the clean link', () => {
    expect(clipboard.text).toBe(CLEAN_LINK);
  });

  it('is reported with the removed names', () => {
    expect(app.outcomes).toEqual([
      {
        type: 'clipboardCleaned',
        original: TRACKED_LINK,
        removedParams: ['utm_source', 'fbclid'],
      },
    ]);
  });

  it('is stored with its original and its removals', async () => {
    const { id } = await app.getRecord(CLEAN_LINK);
    expect(await findLink(app.dependencies.database, id)).toMatchObject({
      original: TRACKED_LINK,
      source: 'clipboard',
      removalCount: 2,
      removals: [{ name: 'utm_source' }, { name: 'fbclid' }],
    });
  });

  it('leaves the hash of the clean link', async () => {
    expect(await readClipboardHash(app.dependencies.database)).toBe(
      sha256(CLEAN_LINK),
    );
  });

  it.each(['reopen', 'launch'] as const)(
    'is not reported again after a %s',
    async action => {
      await app[action]();
      expect(app.outcomes).toHaveLength(1);
      expect(await app.listValues()).toEqual([CLEAN_LINK]);
    },
  );
});

it('ignores whitespace around the link', async () => {
  await app.copyAndReopen(`  ${TRACKED_LINK}\n`);
  expect(clipboard.text).toBe(CLEAN_LINK);
});

it('commits the record before it overwrites the clipboard', async () => {
  const linkCounts: unknown[] = [];
  clipboard.writeText.mockImplementation(() => {
    // BEGIN throws while the record's transaction is still open.
    app.device.sqlite.run('BEGIN; END');
    linkCounts.push(app.countRows('cleaned_links'));
  });
  await app.copyAndReopen(TRACKED_LINK);
  expect(linkCounts).toEqual([1]);
});

it.each([
  ['a clean link', 'https://example.org/a?b=1'],
  ['text around a link', `See ${TRACKED_LINK}`],
  ['two links', `${TRACKED_LINK}\n${OTHER_TRACKED_LINK}`],
  ['another scheme', 'ftp://example.org/?utm_source=a'],
  ['plain text', 'correct horse battery staple'],
])('does not write, store, hash, log or report %s', async (_, text) => {
  await app.copyAndReopen(text);
  expect(clipboard.writeText).not.toHaveBeenCalled();
  expect(app.countRows('cleaned_links')).toBe(0);
  expect(await readClipboardHash(app.dependencies.database)).toBeNull();
  expect([...app.outcomes, ...warnings]).toEqual([]);
});

it('leaves a link over the length limit unchanged', async () => {
  await app.copyAndReopen(TRACKED_LINK.padEnd(MAX_URL_LENGTH + 1, 'a'));
  expect(clipboard.writeText).not.toHaveBeenCalled();
  expect(app.outcomes).toEqual([{ type: 'tooLong' }]);
});

it('stores SQL syntax in a link as text', async () => {
  const link = "https://example.org/?q=');DROP/**/TABLE/**/captures;--";
  await app.copyAndReopen(`${link}&gclid=1`);
  expect(await app.listValues()).toEqual([link]);
});

it('never reads the clipboard with auto-clean off', async () => {
  await updateSetting(app.dependencies, 'autoClean', false);
  await app.copyAndReopen(TRACKED_LINK);
  await app.launch();
  expect(clipboard.readText).not.toHaveBeenCalled();
});

describe('the same tracked link copied again', () => {
  beforeEach(() => app.copyAndReopen(TRACKED_LINK));

  it('is cleaned again', async () => {
    await app.copyAndReopen(TRACKED_LINK);
    expect(clipboard.text).toBe(CLEAN_LINK);
    expect(app.outcomes).toHaveLength(2);
  });

  it('moves its row to the top', async () => {
    await app.copyAndReopen(OTHER_TRACKED_LINK);
    await app.copyAndReopen(TRACKED_LINK);
    expect(await app.listValues()).toEqual([CLEAN_LINK, OTHER_CLEAN_LINK]);
  });

  it('keeps its id and its pin', async () => {
    await app.pin(CLEAN_LINK);
    const { id, pinnedAt } = await app.getRecord(CLEAN_LINK);
    await app.copyAndReopen(TRACKED_LINK);
    expect(await app.listEntries()).toMatchObject([{ id, pinnedAt }]);
  });

  it('survives the expiry of its earlier deletion', async () => {
    await deleteRecord(app.dependencies, await app.getRecord(CLEAN_LINK));
    await app.copyAndReopen(TRACKED_LINK);
    await purgeDeletions(app.dependencies);
    expect(await app.listValues()).toEqual([CLEAN_LINK]);
  });
});

describe('a restored original', () => {
  beforeEach(async () => {
    await app.copyAndReopen(TRACKED_LINK);
    await copyOriginalLink(app.dependencies, TRACKED_LINK);
  });

  it('keeps the row', async () => {
    expect(await app.listValues()).toEqual([CLEAN_LINK]);
  });

  it('is cleaned when copied again after the app copied another value', async () => {
    await copyValue(app.dependencies, 'K7QX2M');
    await app.copyAndReopen(TRACKED_LINK);
    expect(clipboard.text).toBe(CLEAN_LINK);
  });

  it.each(['reopen', 'launch'] as const)(
    'is not cleaned after a %s',
    async action => {
      await app[action]();
      expect(clipboard.text).toBe(TRACKED_LINK);
    },
  );

  it('is not cleaned after a refused paste prompt', async () => {
    clipboard.readText.mockResolvedValueOnce(null);
    await app.reopen();
    await app.reopen();
    expect(clipboard.text).toBe(TRACKED_LINK);
  });

  it.each(['plain text', '', 'https://example.org/'])(
    'is cleaned again after "%s" was read',
    async text => {
      await app.copyAndReopen(text);
      await app.copyAndReopen(TRACKED_LINK);
      expect(clipboard.text).toBe(CLEAN_LINK);
    },
  );
});

describe('a read that does not succeed', () => {
  it('is silent when the paste prompt is refused', async () => {
    clipboard.isPasteAllowed = false;
    await app.copyAndReopen(TRACKED_LINK);
    expect(clipboard.text).toBe(TRACKED_LINK);
    expect(app.outcomes).toEqual([]);
  });

  it('is silent on an error, and logs none of its message', async () => {
    clipboard.readText.mockRejectedValueOnce(new Error(TRACKED_LINK));
    await app.copyAndReopen(TRACKED_LINK);
    expect(app.outcomes).toEqual([]);
    expect(warnings).toEqual(['clipboard.readText failed with Error']);
  });

  it('is repeated on the next foreground', async () => {
    clipboard.readText.mockResolvedValueOnce(null);
    await app.copyAndReopen(TRACKED_LINK);
    await app.reopen();
    expect(clipboard.text).toBe(CLEAN_LINK);
  });
});

it('does not overwrite what was copied after the app left the foreground', async () => {
  const read = holdNextCall(clipboard.readText);
  await app.reopen();
  app.device.lifecycle.emit('background');
  clipboard.text = 'newer content';
  await read.resolve(TRACKED_LINK);
  expect(clipboard.text).toBe('newer content');
});
