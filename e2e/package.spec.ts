import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importFiles } from './support/app';
import { rideFile } from './support/files';
import { drawnRoutes } from './support/map';
import { expect, test } from './support/test';

test('the installed package serves the app, and never moves to another port', async ({
  page,
  site,
}) => {
  const folder = mkdtempSync(join(tmpdir(), 'heatmap-package-'));
  const npm = (cwd, ...args) =>
    execFileSync('npm', [...args, '--silent'], { cwd, encoding: 'utf8' });
  const tarball = npm('.', 'pack', '--ignore-scripts', '--pack-destination', folder)
    .trim()
    .split('\n')
    .at(-1);
  npm(folder, 'install', '--prefix', folder, '--prefer-offline', join(folder, tarball));
  const installed = readdirSync(join(folder, 'node_modules'));
  expect(installed.filter((name) => /expo|react|metro|maplibre/.test(name))).toEqual([]);

  const command = join(folder, 'node_modules/.bin/workout-route-heatmap');
  const run = (...args) => spawnSync(command, args, { encoding: 'utf8' });
  const { port } = new URL(site.url);
  expect(run('--version').stdout.trim()).toBe(
    JSON.parse(readFileSync('package.json', 'utf8')).version,
  );
  expect(run('--help').stdout).toContain('--port');
  expect(run('--port', 'eighty')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('whole number'),
  });
  expect(run('--port', port)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`Port ${port} is taken`),
  });

  site.stop();
  const server = spawn(command, ['--port', port]);
  try {
    expect(String(await once(server.stdout, 'data'))).toContain(site.url);
    await importFiles(page, [rideFile()]);
    expect(await drawnRoutes(page)).toHaveLength(1);
  } finally {
    server.kill();
    rmSync(folder, { recursive: true });
  }
});
