import fc from 'fast-check';
import { extractCopiedLink, extractSharedLink } from './extractLink';
import { MAX_URL_LENGTH } from './limits';

const LINK = 'https://a.example/p?id=1';
const LONGEST_LINK = LINK.padEnd(MAX_URL_LENGTH, '0');
const LARGE_TEXT = 'No link here. '.repeat(750_000);

describe.each([
  ['extractCopiedLink', extractCopiedLink],
  ['extractSharedLink', extractSharedLink],
])('%s', (_, extractLink) => {
  test.each([
    ['nothing', LINK],
    ['CRLF', `${LINK}\r\n`],
    ['no-break spaces', `\u00a0${LINK}\u00a0`],
    ['a byte order mark', `\ufeff${LINK}`],
    ['zero-width spaces', ` \u200b ${LINK}\u200b\n\u2060`],
    ['bidirectional marks', `\u202a${LINK}\u202c`],
  ])('finds a link padded with %s', (__, text) => {
    expect(extractLink(text)).toEqual({ status: 'found', url: LINK });
  });

  test.each(['HTTPS://A.EXAMPLE/P', 'https://a.example/Yahoo!', LONGEST_LINK])(
    'returns a text that is one link verbatim (%#)',
    url => {
      expect(extractLink(url)).toEqual({ status: 'found', url });
    },
  );

  test.each([
    ['empty text', ''],
    ['padding only', '\u200b \u200b'],
    ['a bare domain', 'www.a.example/p'],
    ['a scheme only', 'https://'],
    ['another scheme', 'mailto:a@a.example'],
    ['a link inside another scheme', `intent://open?url=${LINK}`],
    ['a compound scheme', `git+${LINK}`],
    ['two links', `${LINK}\nhttps://b.example/`],
    ['10 MB of prose', LARGE_TEXT],
  ])('rejects %s', (__, text) => {
    expect(extractLink(text)).toEqual({ status: 'notLink' });
  });

  test.each([1, 10_000_000])(
    'reports a link %d characters over the limit',
    excessLength => {
      const text = LONGEST_LINK + '0'.repeat(excessLength);
      expect(extractLink(text)).toEqual({ status: 'tooLong' });
    },
  );

  test('finds only http(s) substrings of any text', () => {
    const part = fc.constantFrom(LINK, '://', ...' \n\0"().<>，\u200b\ud800a');
    fc.assert(
      fc.property(fc.array(part), parts => {
        const text = parts.join('');
        const result = extractLink(text);
        return (
          result.status === 'notLink' ||
          (text.includes(result.url) && /^https:\/\/\S+$/.test(result.url))
        );
      }),
      { seed: 7301, numRuns: 3000 },
    );
  });
});

describe('extractCopiedLink', () => {
  test.each([
    ['a title', `Title ${LINK}`],
    ['a following sentence', `${LINK} is good`],
    ['prose after an overlong link', `${LONGEST_LINK}0 is good`],
  ])('rejects a link with %s', (_, text) => {
    expect(extractCopiedLink(text)).toEqual({ status: 'notLink' });
  });
});

describe('extractSharedLink', () => {
  test.each([
    `Title ${LINK}`,
    `Title\r\n${LINK}\r\nShared from an app`,
    `Link:${LINK}`,
    `Have you seen ${LINK}?!`,
    `"${LINK}"`,
    `Read “${LINK}”, then reply.`,
    `Read '${LINK}'.`,
    `<${LINK}>`,
    `(see ${LINK}).`,
    `[(see ${LINK})]`,
    `[Title](${LINK}),and more`,
    `[${LINK}](${LINK})`,
    `看看${LINK}，复制本条信息`,
    `${LINK} or ftp://b.example/`,
  ])('finds the link in %j', text => {
    expect(extractSharedLink(text)).toEqual({ status: 'found', url: LINK });
  });

  test.each([
    'https://en.wikipedia.org/wiki/Mercury_(planet)',
    'https://en.wikipedia.org/wiki/Washington,_D.C.',
    'https://ja.wikipedia.org/wiki/君の名は。',
    "https://a.example/o'brien?ids[]=1&filter={a}",
    'https://a.example/?token=YQ==',
    'https://a.example/v/a_-',
    'https://web.archive.org/web/2020/https://a.example/',
  ])('does not cut %s', url => {
    expect(extractSharedLink(`Title ${url}`)).toEqual({ status: 'found', url });
    expect(extractSharedLink(`(${url})`)).toEqual({ status: 'found', url });
  });

  test('finds a link after 10 MB of prose', () => {
    expect(extractSharedLink(LARGE_TEXT + LINK)).toEqual({
      status: 'found',
      url: LINK,
    });
  });

  test('reports an overlong link after a title', () => {
    expect(extractSharedLink(`Title ${LONGEST_LINK}0`)).toEqual({
      status: 'tooLong',
    });
  });
});
