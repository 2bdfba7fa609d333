// Builds each platform's release bundle into build/ and compiles it with Hermes.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BY_HOST[process.platform],
);

function runCommand(command, args) {
  execFileSync(command, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function assertNoToolingSources(sourceMapPath) {
  // Metro writes an index map, with one section per module.
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sources = sections.flatMap(section => section.map.sources);
  const toolingSources = sources.filter(source =>
    TOOLING_DIRECTORIES.includes(path.relative('.', source).split(path.sep)[0]),
  );
  if (toolingSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development files:\n${toolingSources.join('\n')}`,
    );
  }
}

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  // The native builds do not minify either: hermesc optimizes the source.
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertNoToolingSources(sourceMapPath);
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  console.log(
    `${platform}: JavaScript ${formatFileSize(bundlePath)},`,
    `bytecode ${formatFileSize(bytecodePath)}`,
  );
}
