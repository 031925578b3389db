import { PixelRatio, Platform } from 'react-native';

// One family per weight: that is how both phones find a bundled font.
const family = name => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const fonts = {
  regular: family('Inter-Regular'),
  semibold: family('Inter-SemiBold'),
  bold: family('Inter-Bold'),
};

// A phone scales text by itself; a browser follows the reader's chosen size only for rem.
const scalable = size => Platform.select({ web: `${size / 16}rem`, default: size });

/** A width that grows with the reader's text size, for a box that must fit a whole word. */
export const textWidth = width =>
  Platform.select({ web: scalable(width), default: width * PixelRatio.getFontScale() });

const type = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize: scalable(fontSize),
  lineHeight: scalable(lineHeight),
});

export const typography = {
  display: { ...type(fonts.bold, 28, 34), letterSpacing: -0.5 },
  title: { ...type(fonts.bold, 24, 30), letterSpacing: -0.3 },
  heading: type(fonts.bold, 20, 26),
  subheading: type(fonts.semibold, 18, 24),
  body: type(fonts.regular, 16, 24),
  prose: type(fonts.regular, 17, 27),
  strong: type(fonts.semibold, 16, 22),
  small: type(fonts.regular, 14, 20),
  smallStrong: type(fonts.semibold, 14, 20),
  label: type(fonts.semibold, 13, 18),
  caption: type(fonts.regular, 12, 16),
  // A chart's bands and the tab bar have no room to grow.
  axis: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 15 },
  tab: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14, letterSpacing: -0.3 },
};
