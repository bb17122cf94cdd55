import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';

export const DEFAULT_PORT = 8741;

/** @param {string} text */
export function parsePort(text) {
  const port = Number(text);
  if (/^\d+$/.test(text) && port >= 1 && port <= 65535) return port;
  throw new Error(`The port must be a whole number from 1 to 65535, not "${text}".`);
}

/**
 * Serves a built app on loopback.
 * @param {string} directory
 * @param {number} port 0 takes any free one.
 */
export async function serve(directory, port) {
  // A worker takes its policy from its own response, not from the page, so repeat it as a header.
  const page = readFileSync(join(directory, 'index.html'), 'utf8');
  const policy = /content="(default-src[^"]+)"/.exec(page)?.[1];
  const files = sirv(directory, {
    // Look at the disk on each request, so that a rebuild is served without a restart.
    dev: true,
    etag: true,
    setHeaders(response) {
      if (policy) response.setHeader('Content-Security-Policy', policy);
    },
  });
  const server = createServer(files).listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (/** @type {NodeJS.ErrnoException} */ (error).code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is taken. If the app is already running, open http://localhost:${port}. ` +
        'Otherwise stop the program that uses the port, or set PORT to another one. ' +
        'The browser keeps workouts by address, so another port starts with an empty library.',
      { cause: error },
    );
  }
  const address = /** @type {import('node:net').AddressInfo} */ (server.address());
  return { server, url: `http://localhost:${address.port}` };
}
