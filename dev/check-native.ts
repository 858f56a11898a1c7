// Bundles both native apps with Metro and compiles each with Hermes. It needs no SDK.
import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';
import path from 'node:path';

const OUT = 'dist/native';
const HERMES_FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const hermesc = path.join(
  'node_modules/hermes-compiler/hermesc',
  HERMES_FOLDERS[process.platform] ?? 'linux64-bin',
  'hermesc',
);

function run(command: string, ...args: string[]): void {
  execFileSync(command, args, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {...process.env, NODE_ENV: 'production'},
  });
}

mkdirSync(OUT, {recursive: true});
for (const platform of ['ios', 'android']) {
  const bundle = `${OUT}/${platform}.js`;
  const bytecode = `${OUT}/${platform}.hbc`;
  run(
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  );
  run(hermesc, '-emit-binary', '-O', '-w', `-out=${bytecode}`, bundle);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: bundled and compiled, ${megabytes} MB of bytecode`);
}
