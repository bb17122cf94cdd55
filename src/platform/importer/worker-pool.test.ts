import { expect, test } from 'vitest';
import { WorkerPool } from './worker-pool';

/** Workers that answer in order, and die on the sources that `kills` picks. */
function poolOf(size, kills) {
  const alive = new Set();
  const pool = new WorkerPool(size, () => {
    const worker = {
      terminate: () => alive.delete(worker),
      postMessage: ({ source }) =>
        setTimeout(() => {
          if (!alive.has(worker)) return;
          if (kills(source)) worker.onerror(new Event('error'));
          else worker.onmessage({ data: `read ${source}` });
        }),
    };
    alive.add(worker);
    return worker;
  });
  return {
    pool,
    alive,
    runAll: (sources) => Promise.all(sources.map((source) => pool.run({ source }))),
  };
}

test('a worker that dies costs only the file that it was on', async () => {
  const { runAll, alive } = poolOf(2, (source) => source === 'b');
  const died = {
    skipped: [{ source: 'b', reason: expect.stringContaining('stopped unexpectedly') }],
  };
  expect(await runAll([...'abcdef'])).toMatchObject([
    'read a',
    died,
    'read c',
    'read d',
    'read e',
    'read f',
  ]);
  expect(alive.size).toBe(2);
});

test('workers that cannot start end the import with one message', async () => {
  const { runAll, alive } = poolOf(2, () => true);
  await expect(runAll([...'abcdefghijklmnop'])).rejects.toThrow('Reload the page');
  expect(alive.size).toBe(0);
});

test('closing ends the workers and gives up their jobs', async () => {
  const { pool, runAll, alive } = poolOf(4, () => false);
  const running = runAll(['a']);
  expect(alive.size).toBe(1);
  pool.close('Stopped.');
  await expect(running).rejects.toThrow('Stopped.');
  expect(alive.size).toBe(0);
});
