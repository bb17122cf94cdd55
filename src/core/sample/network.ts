import { CENTRE, createMesh, otherEnd, type Link, type Node, type Surface } from './mesh';
import { between, pick, type Random } from './random';
import type { Region } from './regions';
import { shortestPath } from './shortest-path';
import { apartM, createTerrain, nearest, towards, type Terrain } from './terrain';

export interface Network {
  region: Region;
  terrain: Terrain;
  doorstep: Node;
  /** Every node that a bicycle can reach. */
  paved: Node[];
  /** Where trails lead, and the town's corners. */
  walkable: Node[];
  trailheads: Node[];
}

/** Lays out a town, then roads between villages and trails up the hills, pausing often. */
export function* buildNetwork(region: Region, random: Random): Generator<void, Network> {
  const terrain = createTerrain(region, random);
  const nodes = yield* createMesh(terrain, region.radiusM, random);
  const town = nodes.filter((node) => node.inTown);
  for (const corner of town) layStreets(corner, random);
  const doorstep = nearest(town, towards(CENTRE, 1, 350));
  yield;

  const coast = nodes.filter((node) => node.onShore);
  for (let i = 1; i < coast.length; i++) connect(coast[i - 1], coast[i], 'road');
  const villages = yield* spreadOut(nodes, random, (node) => 800 + apartM(node, CENTRE) / 14);
  yield* connectNeighbours(villages, 'road', random);
  const paved = reachableFrom(doorstep);

  const hills = paved.filter((node) => Math.abs(apartM(node, CENTRE) - 15_000) < 7000);
  const trailheads = Array.from({ length: 6 }, () => pick(random, hills));
  const onFoot = nodes.filter(
    (node) => apartM(node, CENTRE) < 6000 || trailheads.some((start) => apartM(node, start) < 4000),
  );
  yield;
  const sights = yield* spreadOut(onFoot, random, (node) => 650 + apartM(node, CENTRE) / 20);
  yield* connectNeighbours([...trailheads, ...sights], 'trail', random);
  for (const node of nodes) node.links = node.links.filter((link) => link.surface);
  return { region, terrain, doorstep, paved, walkable: reachableFrom(doorstep), trailheads };
}

/** The sides of blocks but not their diagonals, with some missing. */
function layStreets(corner: Node, random: Random): void {
  for (const link of corner.links) {
    if (link.a !== corner || !link.b.inTown) continue;
    const diagonal = corner.links.some(
      (side) =>
        side.lengthM < link.lengthM && apartM(otherEnd(side, corner), link.b) < link.lengthM,
    );
    if (!diagonal && link.grade < 0.14 && random() < 0.85) link.surface = 'street';
  }
}

/** Picks nodes at random, none nearer to an earlier one than `roomM`. */
function* spreadOut(
  nodes: Node[],
  random: Random,
  roomM: (node: Node) => number,
): Generator<void, Node[]> {
  const chosen: Node[] = [];
  for (let tries = 0; tries < 2000; tries++) {
    const node = pick(random, nodes);
    const room = roomM(node) * between(random, 0.8, 1.5);
    if (chosen.every((other) => apartM(node, other) > room)) chosen.push(node);
    if (tries % 50 === 0) yield;
  }
  return chosen;
}

/** Outwards from the town, each place gets a way to the two or three nearest before it. */
function* connectNeighbours(places: Node[], surface: Surface, random: Random): Generator<void> {
  places.sort((a, b) => apartM(a, CENTRE) - apartM(b, CENTRE));
  for (let i = 1; i < places.length; i++) {
    let others = places.slice(0, i);
    for (let left = random() < 0.6 ? 3 : 2; left > 0 && others.length > 0; left--) {
      const neighbour = nearest(others, places[i]);
      others = others.filter((other) => other !== neighbour);
      const tooFar = surface === 'trail' && apartM(neighbour, places[i]) > 3500;
      if (!tooFar) connect(places[i], neighbour, surface);
    }
    yield;
  }
}

// New ways shun slopes and join old ones where they can, which gives valley roads and forks.
function connect(from: Node, to: Node, surface: Surface): void {
  const easyGrade = surface === 'trail' ? 0.35 : 0.115;
  const costOf = (link: Link) => {
    if (link.surface) return link.lengthM;
    const throughHouses = link.a.inTown && link.b.inTown;
    return link.lengthM * (throughHouses ? 5 : 1.25 + (link.grade / easyGrade) ** 2);
  };
  for (const link of shortestPath(from, to, costOf)) link.surface ??= surface;
}

function reachableFrom(start: Node): Node[] {
  const reached = new Set([start]);
  for (const node of reached) {
    for (const link of node.links) if (link.surface) reached.add(otherEnd(link, node));
  }
  return [...reached];
}
