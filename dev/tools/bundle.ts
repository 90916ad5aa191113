import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const EXCLUDED_DIRECTORIES = ['dev', 'test', 'bench', 'server'];
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

function assertOnlyAppSources(sourceMapPath: string): void {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const topDirectories = new Set(sources.map(source => path.relative('.', source).split(path.sep)[0]));
  if (!topDirectories.has('src') || EXCLUDED_DIRECTORIES.some(directory => topDirectories.has(directory))) {
    throw new Error(
      `unexpected bundle sources: sourceMap=${sourceMapPath} directories=${[...topDirectories]}`,
    );
  }
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  const bundleArguments = `bundle --platform ${platform} --dev false --minify false --entry-file index.js
    --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...bundleArguments.split(/\s+/)], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  assertOnlyAppSources(`${bundlePath}.map`);
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
  execFileSync(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
}
