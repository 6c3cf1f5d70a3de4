// `npm run check:release` checks what a store build is made from. It compiles no native code.
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundles } from './bundles.ts';
import { FRONTEND, ROOT, runExpo } from './expo.ts';
import { checkPermissions } from './permissions.ts';
import { checkPushSetup } from './push-setup.ts';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

/** Generates the native projects in a copy of the app, and gives that copy's folder. */
function prebuildIn(folder: string): string {
  const app = join(folder, 'frontend');
  for (const name of PREBUILD_INPUTS)
    cpSync(join(FRONTEND, name), join(app, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  runExpo(['prebuild', '--no-install'], { cwd: app });
  return app;
}

const scratch = mkdtempSync(join(tmpdir(), 'wellmet-release-'));
try {
  const app = prebuildIn(scratch);
  checkPermissions(app);
  checkPushSetup(app);
  checkBundles(app, scratch);
} finally {
  rmSync(scratch, { recursive: true });
}
