// A scene is drawn back to front on a square of 100, and runs past its sides to fill a wide cover.
// Each shape is placed by its centre.
const pebble = (ink, x, y, width, height, turn = 0) => ({ ink, x, y, width, height, turn });
const disc = (ink, x, y, radius) => pebble(ink, x, y, 2 * radius, 2 * radius);
const leaf = (ink, x, y, size, turn) => ({ ...pebble(ink, x, y, size, size, turn), pointed: true });

const sunrise = [
  disc('soft', 50, 58, 40),
  disc('glow', 50, 58, 22),
  disc('mid', -60, 400, 345),
  disc('deep', 170, 422, 360),
];

const smallSteps = [
  disc('soft', 50, 470, 390),
  pebble('mid', 25, 102, 20, 64),
  pebble('mid', 50, 94, 20, 76),
  pebble('deep', 75, 86, 20, 88),
  disc('glow', 50, 43, 10),
];

const ripples = [
  disc('soft', 50, 50, 150),
  disc('sky', 50, 50, 105),
  disc('soft', 50, 50, 56),
  disc('mid', 50, 50, 37),
  disc('deep', 50, 50, 21),
  disc('glow', 50, 50, 8),
];

const passingCloud = [
  disc('soft', 50, 475, 390),
  disc('glow', 66, 36, 17),
  pebble('soft', -45, 30, 50, 12),
  pebble('soft', 145, 50, 44, 12),
  disc('deep', 39, 49, 15),
  disc('deep', 57, 54, 10),
  pebble('deep', 45, 61, 62, 18),
];

const cairn = [
  disc('soft', 50, 54, 41),
  disc('soft', 50, 690, 610),
  pebble('deep', 50, 78, 58, 20),
  pebble('mid', 49, 58, 43, 17, -5),
  pebble('deep', 52, 42, 29, 13, 6),
  disc('glow', 50, 27, 7),
];

const quietWater = [
  disc('glow', 50, 38, 18),
  pebble('mid', 50, 92, 600, 66),
  pebble('sky', 50, 68, 44, 4),
  pebble('soft', 50, 78, 28, 4),
  pebble('deep', 50, 88, 14, 4),
];

const sideBySide = [
  disc('soft', 50, 100, 112),
  disc('glow', 50, 62, 46),
  disc('mid', 67, 44, 11),
  pebble('mid', 68, 98, 38, 80),
  disc('deep', 36, 38, 12),
  pebble('deep', 34, 93, 40, 80),
];

const conversation = [
  disc('soft', 50, 50, 112),
  disc('glow', 50, 50, 46),
  leaf('mid', 63, 61, 38, 0),
  leaf('deep', 39, 41, 42, 90),
  ...[30, 39, 48].map(x => disc('glow', x, 41, 2.5)),
];

const seedling = [
  disc('soft', 50, 48, 38),
  pebble('deep', 50, 68, 4, 56),
  leaf('mid', 37, 57, 22, 0),
  leaf('deep', 62, 64, 20, 90),
  disc('glow', 50, 32, 12),
  disc('mid', 50, 486, 400),
];

const bloom = [
  disc('soft', 50, 50, 125),
  disc('sky', 50, 50, 85),
  disc('soft', 50, 50, 43),
  leaf('deep', 37, 37, 25, 0),
  leaf('mid', 63, 37, 25, 90),
  leaf('mid', 37, 63, 25, 90),
  leaf('deep', 63, 63, 25, 0),
  disc('glow', 50, 50, 8),
];

const SCENES = {
  depression: [sunrise, smallSteps],
  anxiety: [ripples, passingCloud],
  stress: [cairn, quietWater],
  relationships: [sideBySide, conversation],
  'self-esteem': [seedling, bloom],
};

/** One of a topic's scenes, and always the same one for a title. */
export const sceneFor = (topic, title) => SCENES[topic][title.length % SCENES[topic].length];
