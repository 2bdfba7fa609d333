import { cleanUrl } from './cleanUrl';
import { MAX_REDIRECT_DEPTH } from './limits';

const TARGET = 'https://a.example/x-y_z?id=1&utm_source=b&q=a%26b#top';
const CLEANED_TARGET = 'https://a.example/x-y_z?id=1&q=a%26b#top';
const ENCODED = encodeURIComponent(TARGET);
const BASE64 = Buffer.from(TARGET).toString('base64url');

function wrapUrl(url, depth = 1) {
  const wrapper = `https://www.google.com/url?q=${encodeURIComponent(url)}`;
  return depth === 1 ? wrapper : wrapUrl(wrapper, depth - 1);
}

test.each([
  `https://www.google.co.uk/url?sa=t&q=&url=${ENCODED}&usg=AO`,
  `https://www.googleadservices.com/pagead/aclk?sig=AO&adurl=${ENCODED}`,
  `https://lm.facebook.com/l.php?u=${ENCODED}&h=AT`,
  `https://l.instagram.com?u=${ENCODED}`,
  `https://www.youtube.com/redirect?event=video_description&q=${ENCODED}`,
  `https://nam12.safelinks.protection.outlook.com/?url=${ENCODED}&reserved=0`,
  `https://www.bing.com/ck/a?!&&p=1&u=a1${BASE64}&ntb=1`,
  `https://eu-west-1.protection.sophos.com?d=a.example&u=${BASE64}=&i=1`,
  `https://r.search.yahoo.com/_ylt=A/RV=2/RU=${ENCODED}/RK=2/RS=a-`,
  `https://ab.r.us-east-1.awstrack.me/L0/${ENCODED}/1/0100/ab=3`,
  `https://href.li/?${TARGET}`,
  `https://steamcommunity.com/linkfilter/?url=${TARGET}`,
  `https://steamcommunity.com/linkfilter/?url=${ENCODED}`,
  `https://a-example.cdn.ampproject.org/c/s/${TARGET.replace('https://', '')}`,
  `https://click.linksynergy.com/deeplink?id=a&murl=${ENCODED}`,
  `https://click.pstmrk.it/3ts/${ENCODED.replace(
    'https%3A%2F%2F',
    '',
  )}/Ab/AQ/1`,
  `https://www.anrdoezrs.net/links/81/type/dlg/sid/news/${TARGET}`,
  `https://prf.hn/click/camref:11/destination:${TARGET}`,
  `https://prf.hn/click/pubref:https%3A%2F%2Fblog.example/destination:${ENCODED}`,
  'https://urldefense.proofpoint.com/v2/url?u=https-3A__a.example_x-2Dy-5Fz-3Fid-3D1-26utm-5Fsource-3Db-26q-3Da-2526b-23top&d=Dw',
])('unwraps %s and cleans the target', url => {
  expect(cleanUrl(url).cleaned).toBe(CLEANED_TARGET);
});

test.each([
  ['a script target', 'https://www.google.com/url?q=javascript%3Ago()&ved=1'],
  ['a relative target', 'https://l.facebook.com/l.php?u=%2Fhome&fbclid=1'],
  ['an empty target', 'https://www.google.com/aclk?gclid=1&adurl='],
  ['a malformed base64 target', 'https://www.bing.com/ck/a?u=a1*&cvid=1'],
  ['a look-alike host', `https://google.shop.example/url?q=${ENCODED}`],
  ['a look-alike path', `https://www.google.com/urlshortener?q=${ENCODED}`],
  ['a search for a URL', `https://www.google.com/search?q=${ENCODED}`],
  [
    'a publisher address without a target',
    `https://prf.hn/click/pubref:${ENCODED}`,
  ],
  ['a share dialog', `https://www.facebook.com/sharer.php?u=${ENCODED}`],
])('leaves %s unchanged', (_, url) => {
  expect(cleanUrl(url).cleaned).toBe(url);
});

test.each([
  ['a space', 'a%20b'],
  ['a line feed', 'a%0Ab'],
  ['a no-break space', 'a%C2%A0b'],
  ['a Latin-1 byte', 'caf%E9'],
  ['an encoded surrogate', '%ED%A0%80'],
])('keeps the escape of %s in a target', (_, path) => {
  const url = `https://www.google.com/url?q=https://a.example/${path}`;
  expect(cleanUrl(url).cleaned).toBe(`https://a.example/${path}`);
});

test('adds a scheme to a YouTube target that has none', () => {
  const url = 'https://www.youtube.com/redirect?q=www.a.example%2Fshop';
  expect(cleanUrl(url).cleaned).toBe('https://www.a.example/shop');
});

test('keeps a fragment that directly follows the target', () => {
  const url = 'https://www.google.com/url?q=https://a.example/p#install';
  expect(cleanUrl(url).cleaned).toBe('https://a.example/p#install');
});

test('applies exceptions to the target', () => {
  const target = 'https://files.example/a?utm_source=b&signature=9f';
  expect(cleanUrl(wrapUrl(target)).cleaned).toBe(target);
});

test('cleans an ordinary page of a wrapper host', () => {
  const url = 'https://mailtrack.io/pricing?utm_source=b';
  expect(cleanUrl(url).cleaned).toBe('https://mailtrack.io/pricing');
});

test('marks a mail security wrapper', () => {
  const url = `https://eur01.safelinks.protection.outlook.com/?url=${ENCODED}`;
  expect(cleanUrl(url).removals[0]).toMatchObject({
    kind: 'securityRedirect',
    name: 'Outlook Safe Links redirect',
  });
});

test('unwraps wrappers up to the depth limit as one removal', () => {
  expect(cleanUrl(wrapUrl(TARGET, MAX_REDIRECT_DEPTH))).toMatchObject({
    cleaned: CLEANED_TARGET,
    removedParams: ['Google redirect', 'utm_source'],
  });
});

test('leaves wrappers beyond the depth limit unchanged', () => {
  const url = wrapUrl(TARGET, MAX_REDIRECT_DEPTH + 1);
  expect(cleanUrl(url).cleaned).toBe(url);
});
