// Flat portraits on a canvas of 400 by 500, with the face centred on (200, 215).
import sharp from 'sharp';

const SKINS = {
  fair: ['#F7D7C4', '#E9BBA3'],
  light: ['#F0C5A0', '#DDA983'],
  tan: ['#D9A273', '#C2875A'],
  brown: ['#B0754C', '#965E3A'],
  deep: ['#80502F', '#683E23'],
};
const HAIR_COLORS = {
  black: '#241E22',
  brown: '#54362A',
  auburn: '#9A4A2B',
  blond: '#CFA35B',
  grey: '#A9A9B0',
};
// Wall, halo and clothes.
const PALETTES = {
  teal: ['#CFE9EC', '#E6F5F6', '#27798D'],
  peach: ['#FBDDC6', '#FEEDDF', '#B85C42'],
  lilac: ['#DDD9F3', '#EEECFA', '#5B5296'],
  sage: ['#D5E6D0', '#E9F3E5', '#4C7358'],
  sand: ['#F3E5BE', '#FAF2DB', '#33495F'],
  rose: ['#F5D6DA', '#FBEAEC', '#8E4560'],
  sky: ['#D2E2F5', '#E8F0FB', '#D09A3C'],
};
const INK = '#2A2022';

const shape = (d, fill) => `<path d="${d}" fill="${fill}"/>`;
const disc = (x, y, r, fill) => `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;
const stroke = (d, color, width) =>
  `<path d="${d}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const faint = (opacity, svg) => `<g opacity="${opacity}">${svg}</g>`;
const bothSides = svg => `${svg}<g transform="matrix(-1 0 0 1 400 0)">${svg}</g>`;

const curls = ({ y, reach, size, from, to, count }, color) =>
  Array.from({ length: count }, (_, index) => {
    const angle = ((from + ((to - from) * index) / (count - 1)) * Math.PI) / 180;
    return disc(200 + reach * Math.sin(angle), y - reach * Math.cos(angle), size, color);
  }).join('');

const SIDE_PART =
  'M118 222C104 140 146 104 200 104S296 140 282 222C272 196 252 176 236 148C210 180 150 180 118 222Z';
const CENTRE_PART =
  'M119 216C106 140 148 106 200 106S294 140 281 216C262 184 222 176 200 144C178 176 138 184 119 216Z';
const CLOSE_CUT =
  'M123 210C110 140 150 110 200 110S290 140 277 210C270 190 268 170 256 158Q200 140 144 158C132 170 130 190 123 210Z';
const SWEPT =
  'M123 214C106 170 114 128 142 120C160 88 240 88 264 120C292 136 290 176 277 214C270 196 268 178 256 160C226 174 176 172 148 156C134 172 130 196 123 214Z';

/** Each gives what lies behind the body, and what lies over the face. */
const HAIRSTYLES = {
  long: color => [
    shape(
      'M108 200C108 70 292 70 292 200C292 270 326 320 300 400H100C74 320 108 270 108 200Z',
      color,
    ),
    shape(CENTRE_PART, color),
  ],
  bob: color => [
    shape(
      'M106 200C106 66 294 66 294 200C300 250 312 316 262 322H138C88 316 100 250 106 200Z',
      color,
    ),
    shape(SIDE_PART, color),
  ],
  bun: color => [disc(200, 94, 38, color), shape(CENTRE_PART, color)],
  curls: color => [
    disc(200, 196, 100, color) +
      curls({ y: 196, reach: 94, size: 34, from: -135, to: 135, count: 12 }, color),
    curls({ y: 204, reach: 76, size: 22, from: -70, to: 70, count: 7 }, color),
  ],
  coils: color => [
    '',
    shape(CLOSE_CUT, color) +
      curls({ y: 184, reach: 68, size: 20, from: -72, to: 72, count: 8 }, color),
  ],
  cropped: color => ['', shape(CLOSE_CUT, color)],
  swept: color => ['', shape(SWEPT, color)],
};

const TOPS = {
  knit: ({ cloth }) =>
    `<rect x="164" y="316" width="72" height="58" rx="16" fill="${cloth}"/>` +
    faint(0.18, stroke('M166 358Q200 378 234 358', INK, 4)),
  jacket: ({ skin }) =>
    shape('M166 346H234L226 500H174Z', '#FBF8F3') +
    shape('M172 340H228V348Q200 392 172 348Z', skin) +
    faint(0.2, bothSides(shape('M166 346L134 392L152 404L142 420L174 500Z', INK))),
  scoop: ({ skin }) =>
    shape('M172 336Q170 350 154 354C160 420 240 420 246 354Q230 350 228 336Z', skin),
  collar: ({ skin }) =>
    shape('M172 340H228L200 384Z', skin) +
    bothSides(shape('M171 334L200 380L174 398L154 354Z', '#FBF8F3')),
};

const EXTRAS = {
  beard: ({ hair }) =>
    shape(
      'M124 216C122 284 160 322 200 322S278 284 276 216C268 246 256 258 240 258Q200 240 160 258C144 258 132 246 124 216Z',
      hair,
    ),
  glasses: () =>
    bothSides(stroke('M200 208Q195 208 191 212A23 22 0 1 0 191 213M145 210L126 204', INK, 3.5)),
  earrings: () => bothSides(stroke('M122 238A10 11 0 1 0 123 238', '#E9B949', 4)),
};

const body = ({ skin, shade, cloth }) =>
  shape('M44 500C46 410 84 368 166 348H234C316 368 354 410 356 500Z', cloth) +
  faint(0.14, bothSides(stroke('M110 448Q114 474 112 500', INK, 4))) +
  shape('M172 280H228V352H172Z', skin) +
  shape('M172 280H228V312Q200 336 172 312Z', shade);

const head = ({ skin, shade }) =>
  bothSides(disc(124, 222, 15, shade)) +
  shape('M124 200C124 96 276 96 276 200C276 268 242 306 200 306S124 268 124 200Z', skin) +
  faint(0.18, bothSides(disc(153, 246, 15, '#E8604C')));

const expression = ({ shade }) =>
  bothSides(`<ellipse cx="168" cy="214" rx="6" ry="7" fill="${INK}"/>`) +
  [170, 234].map(x => disc(x, 211.5, 1.8, 'white')).join('') +
  faint(0.7, bothSides(stroke('M154 193Q167 184 182 190', INK, 4.5))) +
  stroke('M190 240Q200 249 210 240', shade, 5) +
  shape('M176 262Q200 268 224 262C220 290 180 290 176 262Z', '#9C4642') +
  shape('M180 265Q200 270 220 265C214 280 186 280 180 265Z', 'white');

/** `look` is words from the tables above: skin, hair colour, hairstyle, palette, top, any extras. */
export const drawPortrait = look => {
  const [skinTone, hairColor, hairstyle, palette, top, ...extras] = look.split(' ');
  const [skin, shade] = SKINS[skinTone];
  const [wall, halo, cloth] = PALETTES[palette];
  const colors = { skin, shade, cloth, hair: HAIR_COLORS[hairColor] };
  const [hairBehind, hairInFront] = HAIRSTYLES[hairstyle](colors.hair);
  const layers = [
    shape('M0 0H400V500H0Z', wall),
    disc(200, 236, 176, halo),
    hairBehind,
    body(colors),
    TOPS[top](colors),
    head(colors),
    ...extras.map(extra => EXTRAS[extra](colors)),
    expression(colors),
    hairInFront,
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="500" viewBox="24 30 352 440">${layers.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
};
