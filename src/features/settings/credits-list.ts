export const CREDITS: [work: string, use: string][] = [
  ['Natural Earth', 'The world map. Public domain.'],
  [
    '© OpenStreetMap contributors',
    'The street maps that you add, built by Protomaps or © OpenMapTiles. Open Database License.',
  ],
  ['Archivo', 'Type, © The Archivo Project Authors. SIL Open Font License 1.1.'],
  ['Noto Sans', 'Some letters on the map, © Google LLC. SIL Open Font License 1.1.'],
  ['Lucide', 'Icons. ISC License.'],
  ['MapLibre and PMTiles', 'Drawing and reading maps. BSD, ISC and MIT licenses.'],
  ['Apache ECharts', 'Charts. Apache License 2.0.'],
  ['Skia', 'Videos and posters. BSD 3-Clause License.'],
  [
    'Mediabunny and ExifReader',
    'Video files and photo locations. Mozilla Public License 2.0; their source is on npm.',
  ],
  ['SQLite', 'Storage on the phone. Public domain.'],
  ['MMKV', 'Settings on the phone. BSD 3-Clause License.'],
  ['Comlink', 'Background work in the browser. Apache License 2.0.'],
  ['idb', 'Storage in the browser. ISC License.'],
  [
    'React, React Native, Expo and their libraries',
    'With date-fns, expo-iap, fflate, FlashList, htmlparser2, Papa Parse, React Native HealthKit, ' +
      'Valibot, Workbox and Zustand. MIT License.',
  ],
];
