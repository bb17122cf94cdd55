#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { DEFAULT_PORT, parsePort, serve } from './serve.mjs';

const HELP = `Usage: workout-route-heatmap [--port PORT]

Serves the heatmap app to a browser on this computer only.

  --port PORT  Where to serve it (default: $PORT, else ${DEFAULT_PORT}). The browser keeps
               workouts by address, so use the same port each time.
  --version    Print the version.
  --help       Print this text.`;

try {
  const { values } = parseArgs({
    options: { port: { type: 'string' }, help: { type: 'boolean' }, version: { type: 'boolean' } },
  });
  if (values.help) {
    console.log(HELP);
  } else if (values.version) {
    console.log(
      JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8')).version,
    );
  } else {
    const port = parsePort(values.port ?? process.env.PORT ?? String(DEFAULT_PORT));
    const { url } = await serve(fileURLToPath(new URL('../dist', import.meta.url)), port);
    console.log(`Workout Route Heatmap is at ${url}`);
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
