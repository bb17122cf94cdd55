import './maplibre-gl-worker.mjs';

// MapLibre copies GeoJSON that it loads by URL back to the page, for `getData`, which we never
// call. For the heat that copy would block the page for longer than drawing it does.
const LOAD_DATA = 'LD';
const { actor } = self.worker;
const loadData = actor.messageHandlers[LOAD_DATA];
actor.registerMessageHandler(LOAD_DATA, async (...request) => ({
  ...(await loadData(...request)),
  data: undefined,
}));
