import { Platform } from 'react-native';

// One family per weight: that is how both phones find a bundled font.
const family = name => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const fonts = {
  regular: family('Inter-Regular'),
  semibold: family('Inter-SemiBold'),
  bold: family('Inter-Bold'),
};

const type = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const typography = {
  display: { ...type(fonts.bold, 28, 34), letterSpacing: -0.5 },
  title: { ...type(fonts.bold, 24, 30), letterSpacing: -0.3 },
  heading: type(fonts.bold, 20, 26),
  subheading: type(fonts.semibold, 18, 24),
  body: type(fonts.regular, 16, 24),
  strong: type(fonts.semibold, 16, 22),
  small: type(fonts.regular, 14, 20),
  smallStrong: type(fonts.semibold, 14, 20),
  label: type(fonts.semibold, 13, 18),
  caption: type(fonts.regular, 12, 16),
  tab: type(fonts.semibold, 11, 14),
};
