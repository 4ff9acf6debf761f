/** Builds both release bundles, checks that they hold no dev code, and compiles them with hermesc. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_BY_HOST = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;

const runCommand = (file, args) => execFileSync(file, args, {stdio: 'inherit'});

const checkNoDevSources = sourceMapPath => {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources
    .map(source => path.relative('.', source))
    .filter(source => /^(dev|test|e2e)[/\\]/.test(source));
  if (devSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists dev or test code: ${devSources.join(', ')}`,
    );
  }
};

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const basePath = `${OUTPUT_DIRECTORY}/${platform}`;
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${basePath}.js`,
    `--sourcemap-output=${basePath}.map`,
  ]);
  checkNoDevSources(`${basePath}.map`);
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${basePath}.hbc`,
    `${basePath}.js`,
  ]);
  console.log(
    `${platform}: ${Math.round(statSync(`${basePath}.hbc`).size / 1024)} KiB of bytecode`,
  );
}
