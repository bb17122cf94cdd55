/** Inks close to the pages' own, and all darker than the faintest heat. */
export const MAP_COLORS = {
  land: '#1c1923',
  water: '#090a12',
  river: '#0f1220',
  green: '#191e21',
  urban: '#25202d',
  building: '#26212e',
  path: '#3a3444',
  minorRoad: '#302a3a',
  majorRoad: '#3b3446',
  region: '#352f40',
  border: '#50485c',
  label: '#cbc4d2',
  minorLabel: '#b2aabb',
};
