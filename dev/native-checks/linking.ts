import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {expectNone, type Platform, run} from './run';

/** Each would call on Google there. */
const LEFT_OUT: Record<Platform, string> = {
  ios: 'react-native-vision-camera-barcode-scanner',
  android: 'react-native-maps',
};

const hasNativeCode = (name: string): boolean =>
  name !== 'react-native' &&
  readdirSync(`node_modules/${name}`).some(file =>
    /^android$|\.podspec$/.test(file),
  );

/** Asks the autolinker as the Podfile and settings.gradle do. */
async function findLinked(platform: Platform): Promise<Set<string>> {
  const ask = async <Answer>(command: string): Promise<Answer> =>
    JSON.parse(
      await run(
        'node',
        'node_modules/expo/bin/autolinking',
        command,
        '--json',
        `--platform=${platform}`,
      ),
    );
  const [reactNative, expo] = await Promise.all([
    ask<{dependencies: object}>('react-native-config'),
    ask<{modules: {packageName: string}[]}>('resolve'),
  ]);
  return new Set([
    ...Object.keys(reactNative.dependencies),
    ...expo.modules.map(module => module.packageName),
  ]);
}

function permissionsOf(androidModule: string): string[] {
  const manifest = `${androidModule}/src/main/AndroidManifest.xml`;
  const text = existsSync(manifest) ? readFileSync(manifest, 'utf8') : '';
  return text.match(/android\.permission\.\w+/g) ?? [];
}

/** Resolves to the number of libraries linked. */
export async function checkLinking(platform: Platform): Promise<number> {
  const linked = await findLinked(platform);
  expectNone(
    `Not linked on ${platform}`,
    Object.keys(dependencies)
      .filter(hasNativeCode)
      .filter(name => !linked.has(name) && name !== LEFT_OUT[platform]),
  );
  expectNone(
    `Must not be linked on ${platform}`,
    [...linked].filter(name => name === LEFT_OUT[platform]),
  );
  if (platform === 'android') {
    const decided = permissionsOf('android/app');
    expectNone(
      'Our manifest neither explains nor removes what a library asks for',
      [...linked]
        .flatMap(name => permissionsOf(`node_modules/${name}/android`))
        .filter(permission => !decided.includes(permission)),
    );
  }
  return linked.size;
}
