// Draws the starter library's guided-breathing video. Needs ffmpeg with libx264 on the PATH.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { DARK } from '../src/theme/colors.js';

const OUTPUT = fileURLToPath(
  new URL('../server/content/starter/guided-breathing.mp4', import.meta.url),
);

const WIDTH = 768;
const HEIGHT = 432;
const FRAMES_PER_SECOND = 20;

// The transcripts state these three numbers.
const BREATHS = 6;
const IN_SECONDS = 4;
const OUT_SECONDS = 6;
const BREATH_SECONDS = IN_SECONDS + OUT_SECONDS;

// Each radius runs from empty lungs to full ones.
const RINGS = [
  { empty: 66, full: 168, fill: DARK.brand, opacity: 0.3 },
  { empty: 52, full: 122, fill: DARK.brand, opacity: 0.8 },
  { empty: 36, full: 74, fill: DARK.brandSun, opacity: 1 },
];

const eased = share => (1 - Math.cos(Math.PI * share)) / 2;

const fullnessAt = seconds => {
  const intoBreath = seconds % BREATH_SECONDS;
  return intoBreath < IN_SECONDS
    ? eased(intoBreath / IN_SECONDS)
    : 1 - eased((intoBreath - IN_SECONDS) / OUT_SECONDS);
};

const circle = (x, y, radius, fill, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" fill-opacity="${opacity}"/>`;

const pictureAt = seconds => {
  const rings = RINGS.map(({ empty, full, fill, opacity }) =>
    circle(WIDTH / 2, HEIGHT / 2 - 20, empty + (full - empty) * fullnessAt(seconds), fill, opacity),
  );
  const dots = Array.from({ length: BREATHS }, (_, breath) => {
    const x = WIDTH / 2 + (breath - (BREATHS - 1) / 2) * 24;
    return circle(
      x,
      HEIGHT - 36,
      5,
      seconds >= breath * BREATH_SECONDS ? DARK.brandSun : DARK.brand,
    );
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="${DARK.tint}"/>${[...rings, ...dots].join('')}</svg>`;
};

async function* frames() {
  for (let frame = 0; frame < BREATHS * BREATH_SECONDS * FRAMES_PER_SECOND; frame += 1) {
    yield sharp(Buffer.from(pictureAt(frame / FRAMES_PER_SECOND)))
      .removeAlpha()
      .raw()
      .toBuffer();
  }
}

// H.264 Main in 4:2:0 plays on both phones and in browsers; faststart lets it begin while loading.
const OPTIONS = `-y -loglevel error
  -f rawvideo -pixel_format rgb24 -video_size ${WIDTH}x${HEIGHT} -framerate ${FRAMES_PER_SECOND} -i -
  -c:v libx264 -profile:v main -level 3.1 -pix_fmt yuv420p -preset slow -tune animation -crf 29
  -g ${BREATH_SECONDS * FRAMES_PER_SECOND} -movflags +faststart`;

const ffmpeg = spawn('ffmpeg', [...OPTIONS.split(/\s+/), OUTPUT], {
  stdio: ['pipe', 'inherit', 'inherit'],
});
const [[exitCode]] = await Promise.all([once(ffmpeg, 'close'), pipeline(frames, ffmpeg.stdin)]);
process.exitCode = exitCode;
