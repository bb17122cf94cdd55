// Builds the browser app with the phone's Health and App Store adapters over simulated libraries,
// and serves it unless given --build-only.
import { parsePort, serve } from '../bin/serve.mjs';
import { errorMessage } from '../src/core/error-message';
import { buildWeb } from './web-build';

const DIRECTORY = 'dist-iphone';
const DEFAULT_PORT = '8742';

async function servePreview(): Promise<void> {
  const { url } = await serve(DIRECTORY, parsePort(process.env.PORT ?? DEFAULT_PORT));
  console.log(`The iPhone preview, with simulated Health and App Store, is at ${url}`);
}

buildWeb(DIRECTORY, { IPHONE_PREVIEW: '1' });
if (!process.argv.includes('--build-only')) {
  servePreview().catch((error: unknown) => {
    console.error(errorMessage(error));
    process.exitCode = 1;
  });
}
