import fc from 'fast-check';
import { cleanUrl } from './cleanUrl';
import { MAX_NAME_LENGTH } from './limits';

const OPTIONS = { seed: 7301, numRuns: 3000 };

function joinParts(parts, maxLength) {
  return fc
    .array(fc.constantFrom(...parts), { maxLength, size: 'max' })
    .map(chosenParts => chosenParts.join(''));
}

function splitWords(text) {
  return text.split(/\s+/);
}

const origin = fc.constantFrom(
  'https://a.example',
  'HTTP://user:secret@A.example:8080',
  'https://www.amazon.co.uk',
  'https://stackoverflow.com',
  'https://x.com',
);
const path = joinParts(
  splitWords(
    '/ /a /1 /ref=a /ref=unsubscribe /unsubscribe /i/redirect /%E9 /products/ /login',
  ),
  4,
);
const parameterText = joinParts(
  splitWords(`& & & & = ? # / ; :~: % %2 %26 %E0%A4 %F0%9F%8C%BE é \ud800 \udc00 id=1 t=1 sig
    utm_source=a utm%5Fterm= GCLID=1 gclid mkt_tok=1 qid=1 unsubscribe _pos=1 _sid=1 emci=1 ceid=1`),
  12,
);
const directUrl = fc
  .tuple(origin, path, fc.constantFrom('?', '?', '#'), parameterText)
  .map(parts => parts.join(''));

// `encodeURIComponent` rejects lone surrogates.
const encodeAscii = url => url.replace(/[ -~]+/g, encodeURIComponent);
const wrapper = fc.constantFrom(
  url => `https://www.google.com/url?q=${encodeAscii(url)}&sa=D`,
  url => `https://www.google.com/url?q=${url}`,
  url => `https://l.facebook.com/l.php?fbclid=1&u=${encodeAscii(url)}#a=1`,
  url => `https://href.li/?${url}`,
  url => `https://www.google.com/amp/s/${url.replace('https://', '')}`,
  url => `https://r.search.yahoo.com/RU=${encodeAscii(url)}/RK=2`,
  url => `https://bing.com/ck/a?u=a1${Buffer.from(url).toString('base64url')}`,
);
const wrappedUrl = fc
  .tuple(directUrl, fc.array(wrapper, { minLength: 1, maxLength: 12 }))
  .map(([url, wrappers]) => wrappers.reduce((inner, wrap) => wrap(inner), url));
const corruptedUrl = fc
  .tuple(
    fc.oneof(directUrl, wrappedUrl),
    fc.nat(),
    fc.string({ unit: 'binary-ascii', maxLength: 3 }),
  )
  .map(([url, position, insertion]) => {
    const index = position % url.length;
    return url.slice(0, index) + insertion + url.slice(index + 1);
  });
const anyInput = fc.oneof(
  directUrl,
  wrappedUrl,
  corruptedUrl,
  fc.string({ unit: 'binary' }),
);

function getSortedRanges(url) {
  return cleanUrl(url)
    .removals.flatMap(removal => removal.ranges)
    .sort((left, right) => left.start - right.start);
}

function checkProperty(arbitrary, assertion) {
  fc.assert(fc.property(arbitrary, assertion), OPTIONS);
}

test('cleaning is idempotent', () => {
  checkProperty(anyInput, url => {
    const { cleaned } = cleanUrl(url);
    expect(cleanUrl(cleaned).cleaned).toBe(cleaned);
  });
});

test('a URL changes exactly when a removal is reported', () => {
  checkProperty(anyInput, url => {
    const { cleaned, removals } = cleanUrl(url);
    expect(cleaned !== url).toBe(removals.length > 0);
  });
});

test('ranges are non-empty, disjoint and inside the original', () => {
  checkProperty(anyInput, url => {
    let previousEnd = 0;
    getSortedRanges(url).forEach(({ start, end }) => {
      expect(start).toBeGreaterThanOrEqual(previousEnd);
      expect(end).toBeGreaterThan(start);
      previousEnd = end;
    });
    expect(previousEnd).toBeLessThanOrEqual(url.length);
  });
});

test('names are distinct and short', () => {
  checkProperty(anyInput, url => {
    const { removedParams } = cleanUrl(url);
    const shortNames = removedParams.filter(
      name => name.length <= MAX_NAME_LENGTH,
    );
    expect([...new Set(shortNames)]).toEqual(removedParams);
  });
});

function deleteReportedRanges(url) {
  return getSortedRanges(url).reduceRight(
    (text, { start, end }) => text.slice(0, start) + text.slice(end),
    url,
  );
}

test('deleting the ranges of a direct URL gives the cleaned URL', () => {
  checkProperty(directUrl, url => {
    expect(deleteReportedRanges(url)).toBe(cleanUrl(url).cleaned);
  });
});

test('deleting the ranges of a wrapper gives the encoded cleaned URL', () => {
  checkProperty(directUrl, target => {
    const url = `https://www.google.com/url?q=${encodeAscii(target)}&sa=D`;
    expect(deleteReportedRanges(url)).toBe(
      encodeAscii(cleanUrl(target).cleaned),
    );
  });
});

test('kept parameters stay identical and in order', () => {
  const value = joinParts(splitWords('a + % %26 %2b = ? / ; é \ud800'), 6);
  const key = fc.constantFrom('id', 'Q', 'a%5B%5D', 'utm_source', 'fbclid');
  const parameters = fc.array(fc.tuple(key, value), { minLength: 1 });
  const formatUrl = pairs =>
    `https://a.example/${pairs
      .map((pair, index) => (index === 0 ? '?' : '&') + pair.join('='))
      .join('')}#top`;
  checkProperty(parameters, pairs => {
    const keptPairs = pairs.filter(([name]) => !/^(utm_|fbclid)/.test(name));
    expect(cleanUrl(formatUrl(pairs)).cleaned).toBe(formatUrl(keptPairs));
  });
});

test('a URL of another scheme is unchanged and is never unwrapped to', () => {
  const scheme = fc.constantFrom('ftp', 'javascript', 'intent', 'data', 'file');
  checkProperty(fc.tuple(scheme, directUrl), ([name, httpUrl]) => {
    const url = httpUrl.replace(/^https?/i, name);
    const wrapped = `https://www.google.com/url?q=${encodeAscii(url)}`;
    expect(cleanUrl(url).cleaned).toBe(url);
    expect(cleanUrl(wrapped).cleaned).toBe(wrapped);
  });
});
