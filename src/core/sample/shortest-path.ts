import TinyQueue from 'tinyqueue';
import { otherEnd, type Link, type Node } from './mesh';
import { apartM } from './terrain';

interface Reached {
  node: Node;
  cost: number;
  estimate: number;
  by: Link | null;
  before: Reached | null;
}

/** A* search. `costOf` is at least a link's length. Empty where there is no way through. */
export function shortestPath(from: Node, to: Node, costOf: (link: Link) => number): Link[] {
  const start: Reached = { node: from, cost: 0, estimate: 0, by: null, before: null };
  const best = new Map([[from, start]]);
  const queue = new TinyQueue([start], (a, b) => a.estimate - b.estimate);
  for (let here = queue.pop(); here; here = queue.pop()) {
    if (here.node === to) return linksTo(here);
    if (best.get(here.node) !== here) continue;
    for (const link of here.node.links) {
      const node = otherEnd(link, here.node);
      const cost = here.cost + costOf(link);
      if (cost >= (best.get(node)?.cost ?? Infinity)) continue;
      const reached = { node, cost, estimate: cost + apartM(node, to), by: link, before: here };
      best.set(node, reached);
      queue.push(reached);
    }
  }
  return [];
}

function linksTo(end: Reached): Link[] {
  const links = [];
  for (let step: Reached | null = end; step?.by; step = step.before) links.push(step.by);
  return links.reverse();
}
