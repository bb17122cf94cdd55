import Delaunator from 'delaunator';
import { between, type Random } from './random';
import { apartM, partWay, towards, type Spot, type Terrain } from './terrain';

export interface Node extends Spot {
  altitudeM: number;
  inTown: boolean;
  onShore: boolean;
  links: Link[];
}

export type Surface = 'street' | 'road' | 'trail';

export interface Link {
  id: number;
  a: Node;
  b: Node;
  /** In a straight line. */
  lengthM: number;
  grade: number;
  /** Null while it is only somewhere that a way could be built. */
  surface: Surface | null;
}

export const otherEnd = (link: Link, node: Node) => (link.a === node ? link.b : link.a);

export const CENTRE: Spot = { x: 0, y: 0 };
const TOWN_M = 1800;
const townEdgeM = (angle: number) =>
  TOWN_M * (1 + 0.25 * Math.sin(2 * angle + 1) + 0.15 * Math.sin(5 * angle));
const isInTown = (spot: Spot) => apartM(spot, CENTRE) < townEdgeM(Math.atan2(spot.y, spot.x));

/** Scatters nodes over the land, closest in town, and links each to its neighbours. */
export function* createMesh(
  terrain: Terrain,
  radiusM: number,
  random: Random,
): Generator<void, Node[]> {
  const onLand = ({ x, y }: Spot) => terrain.inlandM(x, y) > 120;
  const shore = shoreSpots(terrain.shore, random).filter((spot) => apartM(spot, CENTRE) < radiusM);
  const spots = [
    ...streetCorners(random).filter(onLand),
    ...countrySpots(radiusM, random).filter(onLand),
    ...shore,
  ];
  yield;
  const nodes: Node[] = [];
  for (const spot of spots) {
    const { x, y } = spot;
    const altitudeM = terrain.altitudeM(x, y);
    const onShore = nodes.length >= spots.length - shore.length;
    nodes.push({ x, y, altitudeM, inTown: isInTown(spot), onShore, links: [] });
    if (nodes.length % 200 === 0) yield;
  }

  const { triangles, halfedges } = new Delaunator(spots.flatMap(({ x, y }) => [x, y]));
  for (let id = 0; id < triangles.length; id++) {
    if (id % 1000 === 0) yield;
    if (halfedges[id] > id) continue;
    const [a, b] = [nodes[triangles[id]], nodes[triangles[id % 3 === 2 ? id - 2 : id + 1]]];
    const lengthM = apartM(a, b);
    const middle = partWay(a, b, 0.5);
    if (lengthM > 2500 || terrain.inlandM(middle.x, middle.y) < 0) continue;
    const grade = Math.abs(a.altitudeM - b.altitudeM) / lengthM;
    const link: Link = { id, a, b, lengthM, grade, surface: null };
    a.links.push(link);
    b.links.push(link);
  }
  return nodes;
}

/** Blocks of uneven size, bent as if the town had grown along a river. */
function streetCorners(random: Random): Spot[] {
  const lines = (low: number, high: number) => {
    const offsets = [];
    for (let m = -1.5 * TOWN_M; m < 1.5 * TOWN_M; m += between(random, low, high)) offsets.push(m);
    return offsets;
  };
  const [columns, rows] = [lines(110, 230), lines(90, 170)];
  return columns
    .flatMap((x) =>
      rows.map((y) => {
        const turn = 0.5 + 0.28 * Math.sin(x / 900) * Math.cos(y / 1100);
        const corner = towards(CENTRE, Math.atan2(y, x) + turn, Math.hypot(x, y));
        return towards(corner, between(random, 0, 2 * Math.PI), between(random, 0, 18));
      }),
    )
    .filter(isInTown);
}

function countrySpots(radiusM: number, random: Random): Spot[] {
  const spots: Spot[] = [];
  for (let ring = TOWN_M / 2, gap = 0; ring < radiusM; ring += gap) {
    gap = Math.min(1000, 170 + 0.04 * ring);
    for (let angle = random(); angle < 2 * Math.PI + 0.5; angle += gap / ring) {
      const onRing = towards(CENTRE, angle, ring);
      spots.push(towards(onRing, between(random, 0, 2 * Math.PI), between(random, 0, gap / 2)));
    }
  }
  return spots.filter((spot) => !isInTown(spot));
}

/** In order along the coast: a promenade in town, and round every cove beyond it. */
function shoreSpots(shore: Spot[], random: Random): Spot[] {
  return shore.slice(1).flatMap((to, i) => {
    const steps = Math.ceil(apartM(shore[i], to) / Math.min(800, apartM(to, CENTRE) / 8));
    return Array.from({ length: steps }, (_, step) => {
      const spot = partWay(shore[i], to, step / steps);
      const inland = Math.atan2(to.y - shore[i].y, to.x - shore[i].x) + Math.PI / 2;
      return towards(spot, inland, 50 + random() ** 2 * Math.min(500, apartM(spot, CENTRE) / 25));
    });
  });
}
