import { type RenderedImage, Resvg } from '@resvg/resvg-js';
import { XMLParser } from 'fast-xml-parser';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { colors } from '../../src/shared/constants/theme';
import { encodeOpaquePng } from './encodeOpaquePng';

interface IconPath {
  d: string;
  fill: string;
}

interface VectorOptions {
  sizeDp: number;
  /** The size of the source artwork relative to the drawable. */
  scale: number;
}

const SOURCE_FILE = 'src/assets/icon.svg';
const SOURCE_SIZE = 1024;
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/Corsia/Images.xcassets';

const ANDROID_LAUNCHER_SIZES_PX = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
/** Keeps the artwork inside the 66 dp circle that no launcher mask cuts. */
const ADAPTIVE_ICON: VectorOptions = { sizeDp: 108, scale: 0.64 };
/** Removes the artwork's margin, so that it fills the status bar's icon slot. */
const NOTIFICATION_ICON: VectorOptions = { sizeDp: 24, scale: 1.45 };

const IOS_ICON_SIZES_PT = [20, 29, 40, 60];
const IOS_SCALES = [2, 3];
const APP_STORE_ICON_SIZE_PX = 1024;
const LAUNCH_LOGO_SIZE_PT = 160;

function readIconPaths(): IconPath[] {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  const document = parser.parse(readFileSync(SOURCE_FILE)) as { svg: { path: IconPath[] } };
  return document.svg.path;
}

function writeFile(path: string, content: string | Buffer): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

function renderIcon(paths: IconPath[], sizePx: number, background = ''): RenderedImage {
  const artwork = paths.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SOURCE_SIZE} ${SOURCE_SIZE}">
    ${background}${artwork}
  </svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render();
}

function createVectorDrawable(paths: IconPath[], { sizeDp, scale }: VectorOptions): string {
  const center = SOURCE_SIZE / 2;
  const pathElements = paths.map(
    ({ d, fill }) => `<path android:fillColor="${fill}" android:pathData="${d}" />`,
  );
  return `<!-- Generated from ${SOURCE_FILE} by \`npm run assets:generate\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${SOURCE_SIZE}"
    android:viewportHeight="${SOURCE_SIZE}">
    <group android:pivotX="${center}" android:pivotY="${center}" android:scaleX="${scale}" android:scaleY="${scale}">
        ${pathElements.join('\n        ')}
    </group>
</vector>
`;
}

function writeAndroidIcons(paths: IconPath[]): void {
  const whitePaths = paths.map(path => ({ ...path, fill: colors.white }));
  writeFile(
    `${ANDROID_RESOURCES}/drawable/ic_notification.xml`,
    createVectorDrawable(whitePaths, NOTIFICATION_ICON),
  );
  writeFile(
    `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
    createVectorDrawable(paths, ADAPTIVE_ICON),
  );

  // Android 7 has no adaptive icons, so the bitmap carries its own shape.
  const circle = `<circle cx="50%" cy="50%" r="48%" fill="${colors.background}"/>`;
  for (const [density, sizePx] of Object.entries(ANDROID_LAUNCHER_SIZES_PX)) {
    const png = renderIcon(paths, sizePx, circle).asPng();
    writeFile(`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`, png);
  }
}

function writeImageSetIndex(directory: string, images: object[]): void {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  writeFile(`${directory}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
}

function writeIosAppIcon(paths: IconPath[]): void {
  const directory = `${IOS_CATALOG}/AppIcon.appiconset`;
  const square = `<rect width="100%" height="100%" fill="${colors.background}"/>`;
  const variants = [
    ...IOS_ICON_SIZES_PT.flatMap(sizePt =>
      IOS_SCALES.map(scale => ({ idiom: 'iphone', sizePt, scale })),
    ),
    { idiom: 'ios-marketing', sizePt: APP_STORE_ICON_SIZE_PX, scale: 1 },
  ];
  const images = variants.map(({ idiom, sizePt, scale }) => {
    const filename = `icon-${sizePt}@${scale}x.png`;
    const png = encodeOpaquePng(renderIcon(paths, sizePt * scale, square));
    writeFile(`${directory}/${filename}`, png);
    return { filename, idiom, scale: `${scale}x`, size: `${sizePt}x${sizePt}` };
  });
  writeImageSetIndex(directory, images);
}

function writeIosLaunchLogo(paths: IconPath[]): void {
  const directory = `${IOS_CATALOG}/LaunchLogo.imageset`;
  const images = IOS_SCALES.map(scale => {
    const filename = `logo@${scale}x.png`;
    writeFile(`${directory}/${filename}`, renderIcon(paths, LAUNCH_LOGO_SIZE_PT * scale).asPng());
    return { filename, idiom: 'universal', scale: `${scale}x` };
  });
  writeImageSetIndex(directory, images);
}

export function generateIcons(): void {
  const paths = readIconPaths();
  writeAndroidIcons(paths);
  writeIosAppIcon(paths);
  writeIosLaunchLogo(paths);
}
