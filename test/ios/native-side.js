// What the native side of the app provides. The libraries' own JavaScript runs on top of it.
const { NativeModules } = require('react-native');

globalThis.self ??= globalThis;

Object.assign(globalThis.expo.modules, {
  PrivateStorage: { storageDirectory: () => 'file:///phone/Application%20Support/RouteHeatmap/' },
});

/** A native module whose every function succeeds and returns nothing. */
function obligingModule() {
  const functions = {};
  return new Proxy(functions, { get: (_, name) => (functions[name] ??= jest.fn(async () => {})) });
}

for (const name of [
  'Camera',
  'GeoJSONSource',
  'Location',
  'Log',
  'MapView',
  'Network',
  'Offline',
  'StaticMap',
  'TransformRequest',
  'VectorSource',
]) {
  NativeModules[`MLRN${name}Module`] = obligingModule();
}
NativeModules.MLRNLogModule.onLog.mockReturnValue({ remove() {} });

// MMKV keeps its values in memory under Jest, but imports Nitro all the same.
jest.mock('react-native-nitro-modules', () => ({}));

// Without a layout engine every view would be empty, and the list would render no row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(64),
  };
});
