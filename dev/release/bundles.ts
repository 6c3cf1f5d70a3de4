import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { check } from './report.ts';
import { runExpo, SERVER_URL, tryExpo } from './expo.ts';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_MEGABYTES = 7;
const FONTS = [
  'Ionicons',
  'PlusJakartaSans-ExtraBold',
  'PlusJakartaSans-Regular',
  'PlusJakartaSans-SemiBold',
];

// Source maps name files from the repository's root. A NUL starts the bundler's own polyfills.
const MAY_SHIP = /^(\/(frontend|contract|node_modules)\/|\0)/;

function checkBundle(platform: string, path: string): void {
  const bytecode = readFileSync(path);
  const megabytes = bytecode.length / 1e6;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${path}.map`, 'utf8'));

  check(`${platform}: the bundle holds nothing from dev/, test/ or the server`, () => {
    assert.ok(sources.includes('/frontend/index.tsx'), 'The production entry is missing.');
    assert.deepEqual(
      sources.filter((source) => !MAY_SHIP.test(source) || source.includes('.test.')),
      [],
    );
  });

  check(
    `${platform}: the Hermes bundle, ${megabytes.toFixed(2)} MB, is under ${MAX_BUNDLE_MEGABYTES} MB`,
    () => {
      assert.match(path, /\.hbc$/);
      assert.ok(megabytes < MAX_BUNDLE_MEGABYTES, 'It is too large.');
    },
  );

  check(`${platform}: the bundle holds the server's address`, () => {
    assert.ok(bytecode.includes(SERVER_URL), `${SERVER_URL} is not in it.`);
  });
}

/** Exports the production entry for both phones, and checks what came out. */
export function checkBundles(app: string, scratch: string): void {
  const output = join(scratch, 'export');
  const read = (name: string): string => readFileSync(join(output, name), 'utf8');
  const command = ['export', '--source-maps', '--dump-assetmap', '--output-dir', output];
  // Metro caches under TMPDIR, and this made-up address must never reach a real build from there.
  const env = { TMPDIR: scratch };

  check("a build without the server's address stops with a sentence", () => {
    const { status, stderr } = tryExpo(command, { env: { ...env, EXPO_PUBLIC_SERVER_URL: '' } });
    assert.notEqual(status, 0);
    assert.match(stderr, /Set EXPO_PUBLIC_SERVER_URL to/);
  });

  check('ios: a release splits off its source map, as the bundles measured here do', () => {
    const project = readFileSync(join(app, 'ios/Wellmet.xcodeproj/project.pbxproj'), 'utf8');
    assert.ok(project.includes('SOURCEMAP_FILE = '), 'SOURCEMAP_FILE is not set.');
  });

  console.log('Bundling for both phones, which takes a few minutes.');
  runExpo(command, { env });

  const { fileMetadata } = JSON.parse(read('metadata.json'));
  for (const platform of PLATFORMS)
    checkBundle(platform, join(output, fileMetadata[platform].bundle));

  check('only our three font weights and Ionicons ship', () => {
    const assets = Object.values<{ name: string; type: string }>(JSON.parse(read('assetmap.json')));
    const fonts = assets.filter(({ type }) => type === 'ttf' || type === 'otf');
    assert.deepEqual(fonts.map(({ name }) => name).sort(), FONTS);
  });
}
