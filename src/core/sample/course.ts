import { CENTRE, otherEnd, type Link, type Node } from './mesh';
import type { Network } from './network';
import { between, pick, type Random } from './random';
import type { Outing } from './repertoire';
import { shortestPath } from './shortest-path';
import { apartM, nearest, towards, type Spot } from './terrain';

/** An outing laid on the network. It ends where it starts. */
export interface Course {
  start: Node;
  links: Link[];
}

const EFFORT = {
  cycling: { road: 1, street: 1.3, trail: Infinity },
  running: { road: 1.2, street: 1.1, trail: 1 },
  walking: { road: 1.3, street: 1, trail: 1 },
  hiking: { road: 2.5, street: 2, trail: 1 },
};

/** A loop's length over the distance to its far side, with bends and detours. */
const LENGTH_PER_REACH = 3.9;

export function layCourse(network: Network, outing: Outing, random: Random): Course {
  const { sport, distanceM } = outing;
  const start = sport === 'hiking' ? pick(random, network.trailheads) : network.doorstep;
  const nodes = sport === 'cycling' ? network.paved : network.walkable;
  const goals = farCorners(network, start, distanceM / LENGTH_PER_REACH, random).map((corner) =>
    nearest(nodes, corner),
  );

  // Each course has tastes of its own, or all would leave town by the same street.
  const taste = Array.from({ length: 61 }, () => 1 + 2 * random() ** 3);
  const used = new Set<Link>();
  const costOf = (link: Link) =>
    link.lengthM *
    EFFORT[sport][link.surface ?? 'trail'] *
    taste[link.id % taste.length] *
    (used.has(link) ? 2.5 : 1);

  const links: Link[] = [];
  let here = start;
  for (const goal of [...goals, start]) {
    for (const link of shortestPath(here, goal, costOf)) {
      // Nobody rides up a side road only to turn round, unless that is the whole outing.
      const spur = links.at(-1) === link && goal !== start;
      if (spur) links.pop();
      else links.push(link);
      used.add(link);
      here = otherEnd(link, here);
    }
  }
  return { start, links: links.length > 0 ? links : [start.links[0], start.links[0]] };
}

function farCorners({ terrain, region }: Network, start: Spot, reachM: number, random: Random) {
  const isOnLand = (spot: Spot) =>
    terrain.inlandM(spot.x, spot.y) > -reachM / 4 && apartM(spot, CENTRE) < region.radiusM;
  for (let metres = reachM; ; metres *= 0.99) {
    const heading = between(random, 0, 2 * Math.PI);
    const spread = between(random, 0.3, 0.7);
    const corners = [-spread, 0, spread].map((turn) =>
      towards(start, heading + turn, metres * (turn ? between(random, 0.6, 1) : 1.15)),
    );
    if (corners.every(isOnLand)) return corners;
  }
}
