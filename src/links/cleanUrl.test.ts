import { cleanUrl } from './cleanUrl';
import { MAX_NAME_LENGTH, MAX_URL_LENGTH } from './limits';

// In a marked URL, «» encloses the text that cleaning must delete.
function expectMarkedDeletions(markedUrl) {
  const { cleaned } = cleanUrl(markedUrl.replace(/[«»]/g, ''));
  expect(cleaned).toBe(markedUrl.replace(/«.*?»/g, ''));
}

function expectUnchanged(url) {
  expect(cleanUrl(url)).toEqual({
    cleaned: url,
    removedParams: [],
    removals: [],
  });
}

function getStruckText(url) {
  return cleanUrl(url).removals.map(({ ranges }) =>
    ranges.map(({ start, end }) => url.slice(start, end)),
  );
}

describe('global rules', () => {
  test.each(
    `utm_source fbclid gclid gclsrc dclid msclkid mc_eid mc_cid igshid yclid _hsenc _hsmi mkt_tok
     twclid ttclid li_fat_id ref_src spm vero_id oly_enc_id wickedid s_cid __s WT.mc_id ss_source
     pnespid srsltid epik ScCid irclickid CJEVENT s_kwcid tblci rdt_cid`.split(
      /\s+/,
    ),
  )('removes %s on any site', key => {
    expectMarkedDeletions(`https://shop.example/item?id=7«&${key}=abc»`);
  });

  test.each(
    'ref source src sid cid id s t q si from type tag utm utmost gclid2 x_fbclid'.split(
      ' ',
    ),
  )('keeps %s on an unknown site', key => {
    expectUnchanged(`https://shop.example/item?${key}=abc`);
  });
});

describe('site rules', () => {
  test.each([
    'https://youtu.be/a1B2c3D4e5F?«si=Zx9&»t=42',
    'https://m.youtube.com/watch?v=a1B2c3D4e5F&list=PL1«&pp=iAQB»',
    'https://open.spotify.com/episode/4rOo?«si=1a2b&»t=120',
    'https://x.com/nasa/status/178«?s=46&t=AbC»',
    'https://www.tiktok.com/@a/video/73«?_r=1&sec_user_id=MS4&timestamp=17»',
    'https://www.netflix.com/title/81«?s=i&trkid=137»',
    'https://www.snapchat.com/add/a«?share_id=Zx9»',
    'https://www.google.com.au/search?q=tides«&oq=tid&ved=2ah»&udm=2',
    'https://www.amazon.co.jp/dp/B0A1?«qid=17&»th=1&smid=A3',
    'https://www.ebay.de/itm/12?«itmmeta=01HV&»var=55',
    'https://www.facebook.com/groups/1«?__cft__%5B0%5D=AZ&__tn__=R»',
    'https://www.nytimes.com/a.html?unlocked_article_code=1.a«&smid=url-share»',
    'https://medium.com/@a/post-1?«source=friends_link&»sk=ab',
    'https://user@WWW.YouTube.com.:443/watch?v=a«&si=b»',
  ])('cleans %s', expectMarkedDeletions);

  test.each([
    'https://www.netflix.com/watch/81?t=90',
    'https://notyoutube.com/watch?si=1',
    'https://youtube.com.shop.example/watch?si=1',
    'https://youtube.com@shop.example/watch?si=1',
    'https://shop.example\\@youtube.com/watch?si=1',
    'https://shop.example/youtube.com?si=1',
    'https://amazon.outlet.example/dp/B0A1/ref=a?qid=1',
    'https://amazon.example/dp/B0A1/ref=a?qid=1',
    'https://amazon.outlet.de/dp/B0A1/ref=a?qid=1',
    'https://myamazon.com/dp/B0A1/ref=a?qid=1',
  ])('leaves the look-alike %s unchanged', expectUnchanged);

  test.each([
    'https://www.amazon.com/dp/B0A1?tag=blog-20«&qid=17»',
    'https://www.ebay.com/itm/12?campid=53«&mkevt=1»',
    'https://www.aliexpress.com/item/1.html?sk=_d1«&aff_trace_key=a&terminal_id=b»',
  ])('keeps the referral code of %s', expectMarkedDeletions);
});

describe('context rules', () => {
  test.each([
    'https://www.google.de/search?«client=safari&»q=tides«&source=hp»',
    'https://www.airbnb.com/rooms/12?adults=2«&s=76»',
    'https://www.booking.com/hotel/it/a.html?«label=gen1&sid=9f&»checkin=2027-05-01',
    'https://shop.example/products/lamp?«_pos=2&_sid=9f&_ss=r&»variant=4',
    'https://shop.example/products/lamp«?pr_rec_id=9f&pr_seq=uniform»',
    'https://news.example/a«#aoh=17&referrer=https%3A%2F%2Fb.example&amp_tf=From»',
  ])('cleans %s', expectMarkedDeletions);

  test.each([
    'https://www.google.com/searchbyimage?client=app&image_url=a',
    'https://secure.booking.com/book.html?sid=9f',
    'https://ads.tiktok.com/report?user_id=7&timestamp=17',
    'https://shop.example/account?_pos=2&_sid=9f',
  ])('leaves %s unchanged on another page', expectUnchanged);

  test.each('pr_seq ef_id cm_cat n_query nb_pi nbt ceid referrer'.split(' '))(
    'keeps %s without the other keys of its family',
    key => {
      expectMarkedDeletions(`https://shop.example/item?${key}=7«&fbclid=a»`);
    },
  );
});

describe('path rules', () => {
  test.each([
    'https://www.amazon.in/Lamp/dp/B0A1«/ref=sr_1_3»?psc=1#reviews',
    'https://www.amazon.com/dp/B0A1«/ref=pd_sim/131-1234567-7654321»?th=1',
    'https://www.amazon.com/s«/ref=nb_sb_noss»?k=lamp',
    'https://search.yahoo.com/search«;_ylt=Aw;_ylu=Y2»?p=tides',
    'https://stackoverflow.com/q/1234«/5678»',
    'https://math.stackexchange.com/a/1234«/5678»#comment',
  ])('cleans %s', expectMarkedDeletions);

  test.each([
    'https://stackoverflow.com/questions/1234/5678',
    'https://stackoverflow.com/a/1234',
    'https://www.amazon.com/s/ref=nb_sb_noss&field-keywords=lamp',
  ])('leaves %s unchanged', expectUnchanged);
});

describe('syntax', () => {
  test.each([
    ['a first parameter', 'https://a.example/?«gclid=1&»a=1'],
    ['a middle parameter', 'https://a.example/?a=1«&gclid=1»&b=2'],
    ['the only parameter', 'https://a.example«?gclid=1»#top'],
    ['a key without a value', 'https://a.example/?a=1«&gclid»'],
    ['an upper-case key', 'HTTPS://A.example/«?UTM_Source=1»'],
    ['a percent-encoded key', 'https://a.example/«?utm%5Fsource=1»'],
    ['an HTML-escaped separator', 'https://a.example/?a=1«&amp;utm_term=1»'],
    ['encoded delimiters', 'https://a.example/?a=%26%23«&utm_term=q%26a»#top'],
    ['broken escapes', 'https://a.example/%zz?%=%E0%A4«&gclid=%»'],
    ['empty components', 'https://a.example/?a=1&«&gclid=1»&b'],
    ['only empty components left', 'https://a.example/«?&gclid=1&»'],
    ['an IPv6 host', 'http://[2001:db8::1]:8080/«?gclid=1»'],
    ['a fragment list', 'https://a.example/#«utm_source=1&»page=2'],
    ['a whole fragment', 'https://a.example/?a=1«#xtor=RSS-1»'],
    ['a text directive', 'https://a.example/#«utm_source=1»:~:text=tide'],
  ])('handles %s', (_, markedUrl) => expectMarkedDeletions(markedUrl));

  test.each([
    ['a bare question mark', 'https://a.example/?'],
    ['an anchor named like a tracker', 'https://a.example/#utm_source'],
    ['an application route', 'https://a.example/#/p?id=4&utm_source=1'],
    ['a tracker inside a value', 'https://a.example/?next=/p?gclid=1'],
    ['an object property as a key', 'https://a.example/?__proto__=1'],
    ['empty text', ''],
    ['another scheme', 'ftp://a.example/?gclid=1'],
    ['a missing scheme', 'a.example/?gclid=1'],
    ['a missing host', 'https:///?gclid=1'],
    ['text after the URL', 'https://a.example/?gclid=1 is the link'],
    ['a control character', 'https://a.example/?gclid=1\u0000'],
  ])('leaves %s unchanged', (_, url) => expectUnchanged(url));

  test('cleans a URL of the maximum length', () => {
    const url = 'https://a.example/?gclid=1&a='.padEnd(MAX_URL_LENGTH, 'b');
    expect(cleanUrl(url).cleaned).toBe(url.replace('gclid=1&', ''));
  });

  test('leaves a longer URL unchanged', () => {
    expectUnchanged(
      'https://a.example/?gclid='.padEnd(MAX_URL_LENGTH + 1, 'b'),
    );
  });
});

describe('exceptions', () => {
  test.each([
    'https://files.example/a.pdf?utm_source=a&X-Amz-Signature=9f',
    'https://files.example/a.pdf?sig=9f&utm_source=a',
    'https://cms.example/?utm_source=a&cHash=9f',
    'https://web.archive.org/web/2020/https://a.example/?utm_source=a',
    'https://x.com/i/redirect?url=https%3A%2F%2Fx.com%2Fa&t=1',
    'https://manage.kmail-lists.com/subscriptions/update?a=1&_kx=b',
    'https://www.tumblr.com/share/photo?source=https%3A%2F%2Fa.example%2F1.png',
    'https://x.com/i/broadcasts/1Ab?t=2m10s',
    'https://brand.onelink.me/Ab1?af_channel=mail&utm_source=a',
    'https://urldefense.com/v3/__https://a.example/?utm_source=a__;!!Ab$',
  ])('keeps all of %s', expectUnchanged);

  test.each([
    'https://mail.example/UnsubscribePage.html?mkt_tok=a«&utm_source=b»',
    'https://mail.example/?mkt_tok=a&mkt_unsubscribe=1«&gclid=b»',
    'https://shop.example/email-preferences?_kx=a«&utm_source=b»',
    'https://mail.example/newsletter-abmelden?sc_uid=a«&utm_source=b»',
    'https://signin.ebay.com/confirm?hash=9f«&mkevt=1»',
    'https://shop.example/detail?itm_id=7«&itm_source=home»',
    'https://map.example/?utm_zone=33«&utm_source=b»',
    'https://shop.example/search?hsa_eligible=true«&hsa_cam=7»',
    'https://www.transfernow.net/dl?utm_source=a«&gclid=b»',
    'https://docs.google.com/forms/d/1/viewform?entry=a«&ouid=1»',
  ])('keeps only the required key of %s', expectMarkedDeletions);

  test('ignores condition text inside a tracker', () => {
    expectMarkedDeletions(
      'https://a.example/«?mkt_tok=a&utm_term=unsubscribe»',
    );
  });
});

describe('removals', () => {
  test('report the name, family and range in order of appearance', () => {
    const url = 'https://shop.example/item?id=7&utm_source=news&fbclid=abc';
    expect(cleanUrl(url)).toEqual({
      cleaned: 'https://shop.example/item?id=7',
      removedParams: ['utm_source', 'fbclid'],
      removals: [
        {
          kind: 'parameter',
          name: 'utm_source',
          family: 'Campaign tags',
          ranges: [{ start: 30, end: 46 }],
        },
        {
          kind: 'parameter',
          name: 'fbclid',
          family: 'Facebook',
          ranges: [{ start: 46, end: 57 }],
        },
      ],
    });
  });

  test('merge a repeated key', () => {
    expect(getStruckText('https://a.example/?gclid=1&a=1&GCLID=2')).toEqual([
      ['gclid=1&', '&GCLID=2'],
    ]);
  });

  test('name a path segment', () => {
    const { removals } = cleanUrl('https://amazon.de/dp/B0A1/ref=sr_1');
    expect(removals).toMatchObject([
      { kind: 'path', name: '/ref=', family: 'Amazon' },
    ]);
  });

  test('truncate a long name', () => {
    const url = `https://a.example/?utm_${'a'.repeat(500)}=1`;
    expect(cleanUrl(url).removedParams).toEqual([
      `${'utm_'.padEnd(MAX_NAME_LENGTH - 1, 'a')}…`,
    ]);
  });

  test('cover the wrapper and the encoded trackers of a redirect', () => {
    const url =
      'https://www.google.com/url?q=https%3A%2F%2Fa.example%2F%F0%9F%8C%BE%C3%A9%3Fgclid%3D1%26a%3D1&sa=D';
    expect(getStruckText(url)).toEqual([
      ['https://www.google.com/url?q=', '&sa=D'],
      ['gclid%3D1%26'],
    ]);
  });

  test('index the original through two levels of encoding', () => {
    const url =
      'https://l.facebook.com/l.php?u=https%3A%2F%2Fgoogle.com%2Furl%3Fq%3Dhttps%253A%252F%252Fa.example%253Fgclid%253D1%26sa%3DD&h=AT';
    expect(getStruckText(url)).toEqual([
      ['https://l.facebook.com/l.php?u=', '&h=AT'],
      ['https%3A%2F%2Fgoogle.com%2Furl%3Fq%3D', '%26sa%3DD'],
      ['%253Fgclid%253D1'],
    ]);
  });

  test('index the original when the target has no scheme', () => {
    const url = 'https://www.google.com/amp/s/a.example/p?gclid=1';
    expect(getStruckText(url)).toEqual([
      ['https://www.google.com/amp/s/'],
      ['?gclid=1'],
    ]);
  });

  test('index the original inside a base64 target', () => {
    const encode = text => Buffer.from(text).toString('base64url');
    const target = encode('https://a.example/?gclid=12');
    expect(getStruckText(`https://bing.com/ck/a?u=a1${target}&ntb=1`)).toEqual([
      ['https://bing.com/ck/a?u=a1', '&ntb=1'],
      [encode('?gclid=12')],
    ]);
  });
});
