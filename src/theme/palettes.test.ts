import { PALETTES, toTint } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const TEXT_COLORS_BY_SURFACE = {
  background: ['text', 'secondaryText', 'mutedText', 'primary'],
  card: ['text', 'secondaryText', 'mutedText', 'primary', 'danger'],
  inset: ['text', 'mutedText'],
  primary: ['onPrimary'],
  danger: ['onPrimary'],
  text: ['background'],
  toast: ['toastText', 'toastAction', 'toastSuccess', 'toastDanger'],
};

const TEXT_PAIRS = Object.entries(TEXT_COLORS_BY_SURFACE).flatMap(
  ([surface, colors]) => colors.map(color => [color, surface]),
);

/** Badges, tiles and struck-through parameters show these on their own tint. */
const TINTED_COLORS = [
  'primary',
  'secondaryText',
  'success',
  'danger',
  'confirmation',
  'email',
  'address',
  'tracking',
  'wifi',
];

/** The channels of `#RRGGBB` or `#RRGGBBAA`, from 0 to 1. */
function parseChannels(hexColor: string): number[] {
  return hexColor.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255);
}

function blendChannels(overlay: number[], surface: number[]): number[] {
  const alpha = overlay[3];
  return surface.map(
    (channel, index) => overlay[index] * alpha + channel * (1 - alpha),
  );
}

/** Relative luminance as defined by WCAG 2. */
function getLuminance(channels: number[]): number {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(left: number[], right: number[]): number {
  const luminances = [getLuminance(left), getLuminance(right)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the WCAG value for #767676 on white', () => {
  expect(
    getContrast(parseChannels('#767676'), parseChannels('#FFFFFF')),
  ).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))(
  'the %s palette',
  (_scheme, palette) => {
    const getChannels = (name: string) => parseChannels(palette[name]);

    test.each(TEXT_PAIRS)('has legible %s on %s', (color, surface) => {
      expect(
        getContrast(getChannels(color), getChannels(surface)),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test.each(TINTED_COLORS)(
      'has legible %s on its tint over a card',
      color => {
        const tint = blendChannels(
          parseChannels(toTint(palette[color])),
          getChannels('card'),
        );

        expect(getContrast(getChannels(color), tint)).toBeGreaterThanOrEqual(
          MIN_TEXT_CONTRAST,
        );
      },
    );

    test('has a visible switch track on a card', () => {
      expect(
        getContrast(getChannels('track'), getChannels('card')),
      ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    });
  },
);
