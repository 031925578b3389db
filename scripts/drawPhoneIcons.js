// Draws every icon and launch image of android/ and ios/ from the browser's icon.
import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { LIGHT } from '../src/theme/colors.js';

const tile = await readFile('web/public/icon.svg', 'utf8');
const mark = tile.replace(/<rect[^>]*>/, '');
const whiteMark = mark.replace(/#[0-9A-F]{6}/gi, '#FFFFFF');

// Sizes are in points. The drawing, `size` wide, is centred on a canvas `canvas` wide.
const ANDROID_IMAGES = [
  { kind: 'mipmap', name: 'ic_launcher', drawing: tile, size: 44, canvas: 48 },
  // Launchers show the middle 72 points of an adaptive icon.
  { kind: 'mipmap', name: 'ic_launcher_foreground', drawing: mark, size: 72, canvas: 108 },
  { kind: 'mipmap', name: 'ic_launcher_monochrome', drawing: whiteMark, size: 72, canvas: 108 },
  { kind: 'drawable', name: 'ic_notification', drawing: whiteMark, size: 35, canvas: 24 },
  { kind: 'drawable', name: 'launch_logo', drawing: tile, size: 96, canvas: 288 },
];
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const IOS_IMAGES = [
  { name: 'AppIcon.appiconset/light', drawing: mark, size: 1024, ground: LIGHT.brand },
  { name: 'AppIcon.appiconset/dark', drawing: mark, size: 1024 },
  { name: 'AppIcon.appiconset/tinted', drawing: whiteMark, size: 1024, ground: '#000000' },
  { name: 'LaunchLogo.imageset/logo@2x', drawing: tile, size: 96, scale: 2 },
  { name: 'LaunchLogo.imageset/logo@3x', drawing: tile, size: 96, scale: 3 },
];

const draw = async (path, { drawing, size, canvas = size, scale = 1, ground }) => {
  const margin = (canvas - size) / 2;
  const place = `x="${margin}" y="${margin}" width="${size}" height="${size}"`;
  const frame = `width="${canvas * scale}" height="${canvas * scale}" viewBox="0 0 ${canvas} ${canvas}"`;
  const placed = drawing.replace('<svg', `<svg ${place}`);
  const image = sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${frame}>${placed}</svg>`),
  );
  // This also drops the alpha channel, which the App Store refuses in the main icon.
  if (ground) image.flatten({ background: ground });
  await mkdir(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
};

for (const { kind, name, ...image } of ANDROID_IMAGES) {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await draw(`android/app/src/main/res/${kind}-${density}/${name}.png`, { ...image, scale });
  }
}
for (const { name, ...image } of IOS_IMAGES) {
  await draw(`ios/Alento/Images.xcassets/${name}.png`, image);
}
