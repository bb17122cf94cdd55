import { otherEnd, type Link, type Node } from './mesh';
import { between, randomFor, type Random } from './random';
import { apartM, partWay, towards, type Spot, type Terrain } from './terrain';

/** A link as it is built, from its `a` to its `b`. */
export interface Shape {
  x: number[];
  y: number[];
  altitudeM: number[];
  /** Of the bend at each vertex. */
  radiusM: number[];
}

const BUILD = {
  road: { maxGrade: [0.06, 0.105], legM: 420, bendM: 170 },
  trail: { maxGrade: [0.13, 0.24], legM: 130, bendM: 90 },
};

export function shapeOf(link: Link, terrain: Terrain): Shape {
  const random = randomFor(link.id);
  const { a, b } = link;
  if (link.surface === 'street') return withAltitudes([a, partWay(a, b, 0.5), b], link, 0);

  const { maxGrade, legM, bendM } = BUILD[link.surface === 'trail' ? 'trail' : 'road'];
  const neededM = (link.lengthM * link.grade) / between(random, maxGrade[0], maxGrade[1]);
  const ends = [a, leaving(a, link), leaving(b, link), b];
  const line =
    neededM > 1.3 * link.lengthM ? [a, ...switchbacks(link, neededM, legM, random), b] : ends;
  const bent = line.flatMap((to, i) =>
    i === 0 ? [to] : followContour(line[i - 1], to, bendM, terrain, random),
  );
  return withAltitudes(roundCorners(roundCorners(bent)), link, between(random, -1, 1));
}

/** A little way along the link, in line with the way that carries on most nearly straight. */
function leaving(node: Node, link: Link): Spot {
  const far = otherEnd(link, node);
  const heading = (from: Spot, to: Spot) => Math.atan2(to.y - from.y, to.x - from.x);
  let turn = Math.PI / 2;
  for (const other of node.links) {
    const angle = heading(otherEnd(other, node), node) - heading(node, far);
    const signed = Math.atan2(Math.sin(angle), Math.cos(angle));
    if (Math.abs(signed) < Math.abs(turn)) turn = signed;
  }
  return towards(
    node,
    heading(node, far) + (turn === Math.PI / 2 ? 0 : turn / 2),
    link.lengthM / 4,
  );
}

function switchbacks({ a, b, lengthM }: Link, neededM: number, legM: number, random: Random) {
  const sidewaysM = Math.sqrt(neededM ** 2 - lengthM ** 2);
  const count = Math.max(2, Math.round(sidewaysM / legM));
  const across = Math.atan2(b.y - a.y, b.x - a.x) + (random() < 0.5 ? 1 : -1) * (Math.PI / 2);
  const spread = between(random, 0.45, 0.8);
  const skew = between(random, -0.35, 0.35);
  return Array.from({ length: count }, (_, i) => {
    const share = 0.5 + spread * ((i + between(random, 0.3, 0.7)) / count - 0.5);
    const reachM = (i % 2 ? -1 : 1) * (sidewaysM / count) * between(random, 0.4, 0.85);
    const halfTurn = (0.3 * spread) / count;
    return [-halfTurn, halfTurn].map((ahead) =>
      towards(partWay(a, b, share + ahead), across + skew, reachM),
    );
  }).flat();
}

/** Halves the line again and again, moving each middle to where the climb is most even. */
function followContour(
  from: Spot,
  to: Spot,
  bendM: number,
  terrain: Terrain,
  random: Random,
): Spot[] {
  const lengthM = apartM(from, to);
  if (lengthM < bendM) return [to];
  const altitudeOf = ({ x, y }: Spot) => terrain.altitudeM(x, y);
  const evenM = (altitudeOf(from) + altitudeOf(to)) / 2;
  const across = Math.atan2(to.y - from.y, to.x - from.x) + Math.PI / 2;
  const halfWay = partWay(from, to, between(random, 0.4, 0.6));
  let [middle, leastM] = [halfWay, Infinity];
  for (let tries = 0; tries < 3; tries++) {
    const offsetM = lengthM * between(random, -0.3, 0.3);
    const spot = towards(halfWay, across, offsetM);
    const faultM = Math.abs(altitudeOf(spot) - evenM) + 0.04 * Math.abs(offsetM);
    if (faultM < leastM) [middle, leastM] = [spot, faultM];
  }
  return [
    ...followContour(from, middle, bendM, terrain, random),
    ...followContour(middle, to, bendM, terrain, random),
  ];
}

function roundCorners(line: Spot[]): Spot[] {
  return line.flatMap((spot, i) =>
    i === 0 || i === line.length - 1
      ? [spot]
      : [partWay(spot, line[i - 1], 0.25), partWay(spot, line[i + 1], 0.25)],
  );
}

/** A built way climbs steadily, but for a swell of up to two percent. */
function withAltitudes(line: Spot[], { a, b }: Link, swell: number): Shape {
  let lengthM = 0;
  const alongM = line.map((spot, i) => (lengthM += i === 0 ? 0 : apartM(line[i - 1], spot)));
  return {
    x: line.map(({ x }) => x),
    y: line.map(({ y }) => y),
    altitudeM: alongM.map((metres) => {
      const share = metres / lengthM;
      const swellM = (swell * 0.02 * lengthM * Math.sin(2 * Math.PI * share)) / (2 * Math.PI);
      return a.altitudeM + (b.altitudeM - a.altitudeM) * share + swellM;
    }),
    radiusM: line.map((spot, i) =>
      i === 0 || i === line.length - 1 ? Infinity : bendRadiusM(line[i - 1], spot, line[i + 1]),
    ),
  };
}

function bendRadiusM(a: Spot, b: Spot, c: Spot): number {
  const twiceArea = Math.abs((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x));
  return (apartM(a, b) * apartM(b, c) * apartM(a, c)) / (2 * twiceArea);
}
