import {
  addPlugins,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Every file of the build, filled in by `scripts/service-worker.ts`. */
declare const BUILT_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;
declare const clients: { claim(): Promise<void> };

addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(BUILT_FILES, { ignoreURLParametersMatching: [/./] });
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));

addEventListener('activate', () => void clients.claim());
addEventListener('message', (event) => {
  if (event.data?.type === 'SKIP_WAITING') void skipWaiting();
});
