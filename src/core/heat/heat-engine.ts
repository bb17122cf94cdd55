import { mercatorX, mercatorY, metresPerUnit } from '../geo/mercator';
import type { Position } from '../geo/position';
import { createHide } from '../privacy/hide';
import type { Privacy } from '../privacy/zones';
import { pointsPerWorld, type Viewport } from './camera';
import { heatColor, type ColorScale } from './colors';
import { coverageFor, covers, type Coverage } from './coverage';
import { HeatCounter, type Piece } from './heat-counter';
import { outsideBox } from './lines';
import { nearestPoint } from './nearest';
import { Picture } from './picture';
import { countShown, stopOf } from './timeline';
import type { Box } from './track';
import { touches, TrackShelf, type HeatRoute, type TrackSource } from './track-shelf';

/** Everything but the view that decides the picture. */
export interface Scene {
  /** In start order. */
  routes: HeatRoute[];
  scale: ColorScale;
  lineWidth: number;
  /** Null shows everything. */
  privacy: Privacy | null;
}

export interface HeatHost extends TrackSource {
  /** Lets other work run. */
  pause(): Promise<void>;
  /** Returns a URL from which the map can load the text. */
  publish(geoJson: string): string;
  withdraw(url: string): void;
}

interface Coarse extends Coverage {
  pieces: Map<HeatRoute, Piece[]>;
}

const SLICE_MS = 20;
/** Among more routes than this, a coarser line does not show, and takes half the time. */
const CROWDED_ROUTES = 1000;
const LATEST_ROUTES = 4;
const TAP_POINTS = 22;
/** Passes this close to the tapped line are on the same road. */
const SAME_ROAD = { points: 3, metres: 15 };
/** The surroundings are counted this many zoom levels further out, then again, up to the world. */
const COARSER = 4;
/** The map may still be loading the picture before the last. */
const KEPT_URLS = 3;

/** Draws and searches the heat. The browser runs it in a worker, the phone between frames. */
export class HeatEngine {
  private readonly shelf: TrackShelf;
  private scene: Scene | null = null;
  private coarse: Coarse[] = [];
  private readonly urls = { heat: [] as string[], surroundings: [] as string[] };
  /** Rises with each request that makes the surroundings under way useless. */
  private turn = 0;

  constructor(private readonly host: HeatHost) {
    this.shelf = new TrackShelf(host);
  }

  async show(scene: Scene): Promise<void> {
    this.scene = scene;
    this.coarse = [];
    this.turn++;
  }

  /** Resolves to the URL of the heat inside the coverage. */
  async draw(coverage: Coverage): Promise<string> {
    this.turn++;
    const scene = this.currentScene();
    const picture = new Picture();
    await this.count(scene, coverage, (route, pieces) => {
      picture.add(pieces, stamp(scene, route), coverage.zoom);
    });
    return this.publish('heat', picture);
  }

  /** Coarser heat for everything outside `inner`. Null if a newer request came first. */
  async drawSurroundings(viewport: Viewport, inner: Box): Promise<string | null> {
    const turn = ++this.turn;
    const outdated = () => turn !== this.turn;
    const scene = this.currentScene();
    const picture = new Picture();
    const used: Coarse[] = [];
    let hole = inner;

    for (let zoom = viewport.zoom; scene.routes.some((route) => leaves(hole, route));) {
      zoom -= COARSER;
      const wider = { ...viewport, zoom };
      let ring = this.coarse.find((cached) => covers(cached, wider, 1));
      if (!ring) {
        const { pieces } = (ring = { ...coverageFor(wider), pieces: new Map() });
        await this.count(scene, ring, (route, own) => pieces.set(route, own), outdated);
      }
      const { pieces, zoom: ringZoom } = ring;
      await this.inSlices([...pieces], outdated, ([route, own]) => {
        const outside = own.flatMap((piece) =>
          outsideBox(piece, hole).map((part) => ({
            ...piece,
            ...part,
          })),
        );
        picture.add(outside, stamp(scene, route), ringZoom + COARSER);
      });
      if (outdated()) return null;
      used.push(ring);
      hole = ring.box;
      if (hole[2] - hole[0] >= 1 && hole[3] - hole[1] >= 2) break;
    }
    this.coarse = used;
    return this.publish('surroundings', picture);
  }

  /** GeoJSON text of the last few routes at a stop of the timeline, whole and bright. */
  async drawLatest(stop: number, coverage: Coverage): Promise<string> {
    const scene = this.currentScene();
    const shown = countShown(scene.routes, stop);
    const latest = scene.routes.slice(Math.max(0, shown - LATEST_ROUTES), shown);
    await this.shelf.load(latest);
    const picture = new Picture();
    latest.forEach((route, i) => {
      const age = latest.length - 1 - i;
      const color = heatColor(
        scene.scale.mode === 'plain' ? scene.scale.palette : 'mono',
        1 - age / 10,
      );
      const width = scene.lineWidth * (1.5 - age / 4);
      const lines = this.shelf.lines(route, { ...coverage, hide: hiderOf(scene) });
      const pieces = lines.map((line) => ({ ...line, layer: 0, color, width }));
      picture.add(pieces, stamp(scene, route), coverage.zoom);
    });
    return picture.toText();
  }

  /** Ids, in start order, of the routes that use the road nearest a tap, up to a timeline stop. */
  async routesAt({ lat, lon }: Position, zoom: number, stop: number): Promise<string[]> {
    const { routes } = this.currentScene();
    const hide = hiderOf(this.currentScene());
    const [x, y] = [mercatorX(lon), mercatorY(lat)];
    const reach = TAP_POINTS / pointsPerWorld(zoom);
    const road = Math.max(
      SAME_ROAD.points / pointsPerWorld(zoom),
      SAME_ROAD.metres / metresPerUnit(lat),
    );
    const box: Box = [x - reach - road, y - reach - road, x + reach + road, y + reach + road];
    const near = routes
      .slice(0, countShown(routes, stop))
      .filter((route) => touches(box, route.box));
    await this.shelf.load(near);

    const candidates = new Map<string, ReturnType<TrackShelf['lines']>>();
    let tapped = { x, y, distance: Infinity };
    await this.inSlices(near, never, (route) => {
      const lines = this.shelf.lines(route, { box, zoom, hide });
      const nearest = nearestPoint(lines, x, y);
      if (nearest.distance < tapped.distance) tapped = nearest;
      candidates.set(route.id, lines);
    });
    if (tapped.distance > reach) return [];
    return [...candidates]
      .filter(([, lines]) => nearestPoint(lines, tapped.x, tapped.y).distance <= road)
      .map(([id]) => id);
  }

  private async count(
    scene: Scene,
    { box, zoom }: Coverage,
    onPieces: (route: HeatRoute, pieces: Piece[]) => void,
    stopped = never,
  ): Promise<void> {
    const { routes, scale, lineWidth } = scene;
    const inBox = routes.filter((route) => touches(box, route.box));
    await this.shelf.load(inBox);
    const counter = new HeatCounter({ box, zoom, lineWidth, scale, routes: routes.length });
    const detail = inBox.length > CROWDED_ROUTES ? zoom - 0.5 : zoom;
    const sight = { box, zoom: detail, mode: scale.mode, hide: hiderOf(scene) };
    await this.inSlices(inBox, stopped, (route) => {
      const pieces = counter.add(this.shelf.lines(route, sight), route.sport);
      if (pieces.length > 0) onPieces(route, pieces);
    });
  }

  private async inSlices<Item>(items: Item[], stopped: () => boolean, work: (item: Item) => void) {
    let sliceEnd = performance.now() + SLICE_MS;
    for (const item of items) {
      if (stopped()) return;
      work(item);
      if (performance.now() < sliceEnd) continue;
      await this.host.pause();
      sliceEnd = performance.now() + SLICE_MS;
    }
  }

  private publish(kind: keyof HeatEngine['urls'], picture: Picture): string {
    const url = this.host.publish(picture.toText());
    this.urls[kind].unshift(url);
    for (const old of this.urls[kind].splice(KEPT_URLS)) this.host.withdraw(old);
    return url;
  }

  private currentScene(): Scene {
    if (!this.scene) throw new Error('There is no scene to draw yet.');
    return this.scene;
  }
}

const hiderOf = ({ privacy }: Scene) => privacy && createHide(privacy);

const never = () => false;

const stamp = ({ routes }: Scene, { start }: HeatRoute) => ({ start, stop: stopOf(routes, start) });

const leaves = ([left, top, right, bottom]: Box, { box }: HeatRoute) =>
  box[0] < left || box[1] < top || box[2] > right || box[3] > bottom;
