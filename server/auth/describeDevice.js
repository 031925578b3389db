// The first match wins: Android also says Linux, Edge also says Chrome, and Chrome also says Safari.
// Our phone app sends the name of its HTTP library, okhttp or CFNetwork, and no browser's.
const SYSTEMS = {
  Android: /Android|okhttp/,
  iOS: /iPhone|iPad|CFNetwork/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};
const BROWSERS = {
  Edge: /Edg/,
  Opera: /OPR/,
  'Samsung Internet': /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};

const firstMatch = (patterns, text) =>
  Object.keys(patterns).find(name => patterns[name].test(text)) ?? null;

/** Enough for the owner to tell devices apart, and too little to track one by. */
export const describeDevice = (userAgent = '') => ({
  system: firstMatch(SYSTEMS, userAgent),
  browser: firstMatch(BROWSERS, userAgent),
});
