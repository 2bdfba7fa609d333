import { Platform } from 'react-native';
import { detectItems } from '../detection/detectItems';
import { getCopyText, getQuickAction } from './quickActions';

const LINK = { type: 'link', cleaned: 'https://shop.example/item?id=7' };

function createItem(kind, normalized, value = normalized) {
  return { type: 'item', kind, normalized, value };
}

describe('getQuickAction', () => {
  it('opens a cleaned link', () => {
    expect(getQuickAction(LINK, true)).toEqual({
      type: 'open',
      url: LINK.cleaned,
    });
  });

  it.each([
    [
      'www.shop.example/item?id=7&gclid=1',
      'open',
      'https://www.shop.example/item?id=7',
    ],
    ['Call +1 555 010 2288', 'call', 'tel:+15550102288'],
    ['desk+vip@hotel.example', 'compose', 'mailto:desk%2Bvip@hotel.example'],
  ])('turns the text "%s" into %s %s', (text, type, url) => {
    const [detection] = detectItems(text, 'US');
    expect(getQuickAction({ type: 'item', ...detection }, true)).toEqual({
      type,
      url,
    });
  });

  it('copies a phone number on a device that cannot call', () => {
    expect(getQuickAction(createItem('phone', '+15550102288'), false)).toEqual({
      type: 'copy',
    });
  });

  it.each(['confirmation', 'tracking', 'wifi'])('copies a %s item', kind => {
    expect(getQuickAction(createItem(kind, 'tel:911'), true)).toEqual({
      type: 'copy',
    });
  });

  it('encodes an address into the maps URL of the platform', () => {
    const query = '12%20Caf%C3%A9%20St%20%234%20%26%20Annex%2C%20Leeds';
    const item = createItem('address', '12 Café St #4 & Annex, Leeds');
    expect(getQuickAction(item, true)).toEqual({
      type: 'map',
      url: Platform.select({
        ios: `https://maps.apple.com/?q=${query}`,
        android: `geo:0,0?q=${query}`,
      }),
    });
  });

  it.each([
    [
      'email',
      'a?bcc=b&body=c@x.example',
      'mailto:a%3Fbcc%3Db%26body%3Dc@x.example',
    ],
    ['phone', '+1555,#9;', 'tel:+1555%2C%239%3B'],
  ])('keeps URL syntax in the %s "%s" as text', (kind, normalized, url) => {
    expect(getQuickAction(createItem(kind, normalized), true)).toMatchObject({
      url,
    });
  });
});

describe('getCopyText', () => {
  it('copies the clean form of a link', () => {
    expect(getCopyText(LINK)).toBe(LINK.cleaned);
  });

  it('copies a phone number as it was written', () => {
    const item = createItem('phone', '+14155550187', '(415) 555-0187');
    expect(getCopyText(item)).toBe('(415) 555-0187');
  });

  it('copies a code without its separators', () => {
    expect(getCopyText(createItem('confirmation', '508113', '508 113'))).toBe(
      '508113',
    );
  });
});
