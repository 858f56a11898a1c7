// Redraws every icon from the logo: npx tsx dev/draw-icons.ts
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {runCommand} from '../server/startup';
import {LOGO} from '../src/assets/logo';

const ANDROID = 'android/app/src/main/res/drawable';
const IOS = 'ios/Linefolio/Images.xcassets';

interface Look {
  /** The ground's corner radius as a share of the side. */
  rounding: number;
  /** How much of the side the logo's square takes. */
  scale?: number;
}

function logoSvg({rounding, scale = 1}: Look): string {
  const {size, ground, shapes} = LOGO;
  const margin = (size * (1 - scale)) / 2;
  const paths = shapes.map(({fill, d}) => `<path fill="${fill}" d="${d}"/>`);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">`,
    `<rect width="${size}" height="${size}" rx="${size * rounding}" fill="${ground}"/>`,
    `<g transform="translate(${margin} ${margin}) scale(${scale})">${paths.join('')}</g></svg>\n`,
  ].join('');
}

async function draw(file: string, side: number, look: Look): Promise<void> {
  await mkdir(path.dirname(file), {recursive: true});
  const picture = sharp(Buffer.from(logoSvg(look))).resize(side, side);
  // The App Store refuses an icon that has an alpha channel.
  await (look.rounding === 0 ? picture.removeAlpha() : picture).toFile(file);
}

/** An Android vector drawable, `side` points wide, with the logo's square at `scale` in its middle. */
async function drawVector(
  name: string,
  side: number,
  scale: number,
  shapes: readonly {fill: string; d: string}[],
): Promise<void> {
  const {size} = LOGO;
  const lines = [
    '<!-- Drawn by dev/draw-icons.ts -->',
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `  android:width="${side}dp" android:height="${side}dp"`,
    `  android:viewportWidth="${size}" android:viewportHeight="${size}">`,
    `  <group android:pivotX="${size / 2}" android:pivotY="${size / 2}" android:scaleX="${scale}" android:scaleY="${scale}">`,
    ...shapes.map(
      ({fill, d}) =>
        `    <path android:fillColor="${fill}" android:fillType="evenOdd" android:pathData="${d}" />`,
    ),
    '  </group>',
    '</vector>\n',
  ];
  await writeFile(`${ANDROID}/${name}.xml`, lines.join('\n'));
}

runCommand(async () => {
  await draw('web/public/icon-192.png', 192, {rounding: 0, scale: 0.9});
  await draw('web/public/icon-512.png', 512, {rounding: 0, scale: 0.9});
  await writeFile('web/public/icon.svg', logoSvg({rounding: 0.25}));
  await draw(`${IOS}/AppIcon.appiconset/icon.png`, 1024, {rounding: 0});
  await draw(`${IOS}/LaunchLogo.imageset/logo.png`, 288, {rounding: 0.25});

  // In one path, the order's lines become holes in their page.
  const stencil = [{fill: '#FFFFFF', d: LOGO.shapes.map(it => it.d).join('')}];
  await drawVector('ic_launcher_foreground', 108, 0.66, LOGO.shapes);
  await drawVector('ic_launcher_monochrome', 108, 0.66, stencil);
  await drawVector('ic_notification', 24, 1.4, stencil);
});
