// Exports the iPhone app's bundle as a release build would, and checks what went into it.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { expo } from './expo';
import { filesUnder } from './files-under';

const DIRECTORY = 'dist-ios';
const HERMES_MAGIC = 'c61fbc03c103191f';

const compiles = !(process.platform === 'linux' && process.arch === 'arm64');
if (!compiles) console.warn('Hermes has no compiler for Linux on Arm: exporting JavaScript only.');

const flags = ['--output-dir', DIRECTORY, '--source-maps', ...(compiles ? [] : ['--no-bytecode'])];
// Set to show that even the preview's own switch cannot put a fake on a phone.
expo(['export', '--platform', 'ios', ...flags], { IPHONE_PREVIEW: '1' });

const files = filesUnder(DIRECTORY);
const [mapFile, ...otherMaps] = files.filter((file) => file.endsWith('.map'));
assert.deepEqual(otherMaps, [], 'The app must be one bundle, with nothing to fetch later.');
const bundle = readFileSync(mapFile.slice(0, -'.map'.length));
if (compiles) assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC, 'Not Hermes bytecode.');

const map: { sources: string[]; sourcesContent: string[] } = JSON.parse(
  readFileSync(mapFile, 'utf8'),
);
const matching = (pattern: RegExp) => map.sources.filter((source) => pattern.test(source));

for (const expected of [
  /^\/src\/platform\/health\/health-kit\.ts$/,
  /^\/node_modules\/@kingstinct\/react-native-healthkit\/.*healthkit\.ios\./,
  /^\/node_modules\/expo-iap\//,
  /^\/node_modules\/expo-sqlite\//,
  /\.pmtiles$/,
]) {
  assert.notEqual(matching(expected).length, 0, `The bundle lacks ${expected}.`);
}
assert.deepEqual(matching(/^\/(fakes|test|e2e)\//), [], 'A fake is in the bundle.');
assert.deepEqual(
  matching(/^\/src\/.*\.(web|worker)\.|\/(maplibre-gl|canvaskit-wasm|sql\.js|idb|expo-updates)\//),
  [],
  'Code that cannot run on a phone, or that checks for updates, is in the bundle.',
);
assert.deepEqual(
  map.sources.filter(
    (source, i) =>
      /^\/(app|src|modules)\//.test(source) &&
      /\bfetch\(|XMLHttpRequest|WebSocket|downloadFileAsync/.test(map.sourcesContent[i]),
  ),
  [],
  'The iPhone app must make no request.',
);

console.log(`The iOS bundle is ${(bundle.length / 1e6).toFixed(1)} MB, and holds no fake.`);
