// Redraws every icon from the logo: npx tsx dev/draw-icons.ts
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {runCommand} from '../server/startup';
import {LOGO} from '../src/assets/logo';

interface Look {
  /** The ground's corner radius as a share of the side. Left out, there is no ground. */
  rounding?: number;
  /** How much of the side the logo's square takes. */
  scale?: number;
}

function logoSvg({rounding, scale = 1}: Look): string {
  const {size, ground, shapes} = LOGO;
  const margin = (size * (1 - scale)) / 2;
  const paths = shapes.map(({fill, d}) => `<path fill="${fill}" d="${d}"/>`);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">`,
    rounding === undefined
      ? ''
      : `<rect width="${size}" height="${size}" rx="${size * rounding}" fill="${ground}"/>`,
    `<g transform="translate(${margin} ${margin}) scale(${scale})">${paths.join('')}</g></svg>\n`,
  ].join('');
}

async function draw(file: string, side: number, look: Look): Promise<void> {
  await mkdir(path.dirname(file), {recursive: true});
  const picture = sharp(Buffer.from(logoSvg(look))).resize(side, side);
  // The App Store refuses an icon that has an alpha channel.
  await (look.rounding === 0 ? picture.removeAlpha() : picture).toFile(file);
}

const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Linefolio/Images.xcassets';

runCommand(async () => {
  await draw('web/public/icon-192.png', 192, {rounding: 0, scale: 0.9});
  await draw('web/public/icon-512.png', 512, {rounding: 0, scale: 0.9});
  await writeFile('web/public/icon.svg', logoSvg({rounding: 0.25}));
  await draw(`${IOS}/AppIcon.appiconset/icon.png`, 1024, {rounding: 0});
  await draw(`${IOS}/LaunchLogo.imageset/logo.png`, 288, {rounding: 0.25});
  for (const [name, density] of Object.entries(ANDROID_DENSITIES)) {
    await draw(`${ANDROID}/mipmap-${name}/ic_launcher.png`, 48 * density, {
      rounding: 0.25,
    });
    await draw(
      `${ANDROID}/mipmap-${name}/ic_launcher_foreground.png`,
      108 * density,
      {scale: 0.66},
    );
    await draw(
      `${ANDROID}/drawable-${name}/splashscreen_logo.png`,
      96 * density,
      {rounding: 0.25},
    );
  }
});
