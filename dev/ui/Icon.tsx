import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';

export type IconName = keyof typeof glyphs;

export const Icon = ({ name }: { name: IconName }) => (
  <span
    className="icon"
    aria-hidden
    data-glyph={String.fromCodePoint(glyphs[name])}
  />
);
