import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { buildSync } from 'esbuild';
import { filesUnder } from './files-under';

const NAME = 'service-worker.js';

/** Writes the worker that keeps every file of the build in `directory` for offline use. */
export function writeServiceWorker(directory: string): void {
  const files = filesUnder(directory)
    .map((file) => ({
      url: relative(directory, file).replaceAll(sep, '/'),
      revision: createHash('sha256').update(readFileSync(file)).digest('hex').slice(0, 16),
    }))
    // Each screen's page is a copy of the first, and hosts do not serve hidden files.
    .filter(({ url }) => url !== NAME && !url.endsWith('/index.html') && !url.startsWith('.'));

  buildSync({
    entryPoints: ['src/platform/offline/service.worker.ts'],
    outfile: join(directory, NAME),
    bundle: true,
    minify: true,
    define: { BUILT_FILES: JSON.stringify(files) },
  });
}
