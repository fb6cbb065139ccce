import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { palettes } from '../theme/colors';

const SOURCE_PATH = 'assets/icon.svg';
const IOS_ICON_PATH =
  'ios/Crispbook/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const IOS_ICON_SIZE = 1024;
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const BACKGROUND_COLOR = palettes.light.primary;

/** In dp: the drawing's size and the transparent margin on each side. */
const ADAPTIVE_LAYER = { size: 72, margin: 18 };
const LEGACY_ICON = { size: 44, margin: 2 };
const LEGACY_CORNER_RADIUS = 9;

function renderDrawing(size: number): Sharp {
  return sharp(SOURCE_PATH).resize(size, size);
}

function addMargin(image: Sharp, margin: number): Sharp {
  return image.extend({
    top: margin,
    right: margin,
    bottom: margin,
    left: margin,
    background: 'transparent',
  });
}

function renderAdaptiveLayer(scale: number): Sharp {
  const drawing = renderDrawing(ADAPTIVE_LAYER.size * scale);
  return addMargin(drawing, ADAPTIVE_LAYER.margin * scale);
}

async function renderLegacyIcon(
  scale: number,
  cornerRadius: number,
): Promise<Sharp> {
  const size = LEGACY_ICON.size * scale;
  const backgroundSvg = `<svg width="${size}" height="${size}">
    <rect width="${size}" height="${size}" rx="${cornerRadius * scale}" fill="${BACKGROUND_COLOR}"/>
  </svg>`;
  const background = sharp(Buffer.from(backgroundSvg));
  return addMargin(background, LEGACY_ICON.margin * scale).composite([
    { input: await renderDrawing(size).toBuffer() },
  ]);
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
  console.log(outputPath);
}

async function writeAndroidIcons(density: string, scale: number) {
  const images = {
    'ic_launcher_foreground.png': renderAdaptiveLayer(scale),
    'ic_launcher.png': await renderLegacyIcon(scale, LEGACY_CORNER_RADIUS),
    'ic_launcher_round.png': await renderLegacyIcon(
      scale,
      LEGACY_ICON.size / 2,
    ),
  };
  const directory = path.join(ANDROID_RESOURCE_DIRECTORY, `mipmap-${density}`);
  for (const [fileName, image] of Object.entries(images)) {
    await writePng(image, path.join(directory, fileName));
  }
}

async function writeIcons(): Promise<void> {
  // The App Store rejects an icon with an alpha channel.
  await writePng(
    renderDrawing(IOS_ICON_SIZE).flatten({ background: BACKGROUND_COLOR }),
    IOS_ICON_PATH,
  );
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeAndroidIcons(density, scale);
  }
}

writeIcons();
