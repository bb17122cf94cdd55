import { afterEach, expect, it, vi } from 'vitest';
import { hostedSource } from './hosted-source.web';

const FILE = Uint8Array.from({ length: 100 }, (_, i) => i);
const read = async (source, offset, length) => [
  ...new Uint8Array((await source.getBytes(offset, length)).data),
];

function hostThat(answer) {
  const fetch = vi.fn(async (_, { headers }) => answer(headers.Range));
  vi.stubGlobal('fetch', fetch);
  return fetch;
}

afterEach(() => vi.unstubAllGlobals());

it('asks for just the bytes that it needs', async () => {
  hostThat((range) => {
    const [first, last] = range.match(/\d+/g).map(Number);
    return new Response(FILE.slice(first, last + 1), { status: 206 });
  });
  expect(await read(hostedSource('world', '/world'), 10, 3)).toEqual([10, 11, 12]);
});

it('downloads the file once from a host that ignores ranges', async () => {
  const fetch = hostThat(() => new Response(FILE));
  const source = hostedSource('world', '/world');
  expect(await read(source, 10, 2)).toEqual([10, 11]);
  expect(await read(source, 98, 5)).toEqual([98, 99]);
  expect(fetch).toHaveBeenCalledTimes(1);
});

it('does not take an error page for the map', async () => {
  hostThat(() => new Response('Not found', { status: 404 }));
  await expect(read(hostedSource('world', '/world'), 0, 2)).rejects.toThrow(
    '/world could not be loaded (404)',
  );
});
