/* One variable file serves the three families that the theme names. */
@font-face {
  font-family: Inter-Regular;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF, U+20A0-20C0;
}
@font-face {
  font-family: Inter-Regular;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2212;
}
@font-face {
  font-family: Inter-SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF, U+20A0-20C0;
}
@font-face {
  font-family: Inter-SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2212;
}
@font-face {
  font-family: Inter-Bold;
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF, U+20A0-20C0;
}
@font-face {
  font-family: Inter-Bold;
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2212;
}
