import type { Piece } from './heat-counter';
import { coordinatesOf } from './lines';

/** GeoJSON text, gathered a workout at a time so that no single step takes long. */
export class Picture {
  private readonly layers: string[][] = [];

  /** One feature per stroke, with the workout's timeline stop as its id. */
  add(pieces: Piece[], workout: { start: number; stop: number }, zoom: number): void {
    const byColor = new Map<string, Piece[]>();
    for (const piece of pieces) {
      const alike = byColor.get(piece.color);
      if (alike) alike.push(piece);
      else byColor.set(piece.color, [piece]);
    }
    for (const alike of byColor.values()) {
      const { layer, color, width } = alike[0];
      const coordinates = alike.map((piece) => coordinatesOf(piece, zoom));
      (this.layers[layer] ??= []).push(
        JSON.stringify({
          type: 'Feature',
          id: workout.stop,
          properties: { start: workout.start, step: layer, color, width },
          geometry: { type: 'MultiLineString', coordinates },
        }),
      );
    }
  }

  /** MapLibre draws a layer's features in their order, so the hotter steps come last. */
  toText(): string {
    return `{"type":"FeatureCollection","features":[${this.layers.flat().join(',')}]}`;
  }
}
