import {mkdir, readdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'esbuild';
import {expectNone, type Platform, run} from './run';

const OUT = 'dist/native';
const NEVER_SHIPPED = /^(dev|e2e|bench)\/|\.test\.tsx?$/;
const NOT_FOR_TABLETS =
  /^(server|web|src\/device\/browser|node_modules\/(react-native-web|react-dom))\//;

const HERMES_FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC = path.join(
  'node_modules/hermes-compiler/hermesc',
  HERMES_FOLDERS[process.platform] ?? 'linux64-bin',
  'hermesc',
);

/** Bundles as a release build does, and resolves to the bundle's path. */
export async function checkBundle(platform: Platform): Promise<string> {
  const bundle = `${OUT}/${platform}.js`;
  await mkdir(OUT, {recursive: true});
  await run(
    'node',
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  );
  const map: {sources: string[]} = JSON.parse(
    await readFile(`${bundle}.map`, 'utf8'),
  );
  const sources = map.sources.map(file =>
    path.relative('.', file).replaceAll(path.sep, '/'),
  );
  expectNone(
    `The ${platform} bundle lacks`,
    ['index.js', 'App.tsx'].filter(file => !sources.includes(file)),
  );
  expectNone(
    `The ${platform} bundle must not hold`,
    sources.filter(it => NEVER_SHIPPED.test(it) || NOT_FOR_TABLETS.test(it)),
  );
  return bundle;
}

/** Resolves to the size of the bytecode. */
export async function compile(bundle: string): Promise<number> {
  const bytecode = bundle.replace(/js$/, 'hbc');
  await run(HERMESC, '-emit-binary', '-O', '-w', `-out=${bytecode}`, bundle);
  return (await stat(bytecode)).size;
}

/** Follows the imports of every file that the server's, the buyer page's or the browser's build could start from. */
export async function checkOtherBuilds(): Promise<void> {
  const files = await Promise.all(
    ['server', 'web', 'src/device/browser'].map(async folder =>
      (await readdir(folder, {recursive: true})).map(it => `${folder}/${it}`),
    ),
  );
  const {metafile} = await build({
    stdin: {
      contents: files
        .flat()
        .filter(file => /(?<!\.test|\.d)\.tsx?$/.test(file))
        .map(file => `import './${file}';`)
        .join(''),
      resolveDir: '.',
    },
    bundle: true,
    format: 'esm',
    packages: 'external',
    loader: {'.css': 'empty', '.ttf': 'empty', '.json': 'empty'},
    metafile: true,
    write: false,
    logLevel: 'silent',
  });
  expectNone(
    'The server or the browser app imports',
    Object.keys(metafile.inputs).filter(file => NEVER_SHIPPED.test(file)),
  );
}
