import type { PreparedWorkout, Summary } from '../workout/summary';
import type { Edit } from '../workout/workout';

export interface StoredLibrary {
  summaries: Summary[];
  /** By recording id. */
  edits: Map<string, Edit>;
  /** Ids of the records that could not be read. */
  unreadable: string[];
}

/** Applied whole or not at all. */
export interface Change {
  put?: PreparedWorkout[];
  /** Deletes these recordings and their edits. */
  remove?: string[];
  /** Merged field by field into the stored edits. */
  edits?: Map<string, Edit>;
  /** Small JSON values that must agree with the workouts, such as Health's anchor. Null deletes. */
  values?: Record<string, unknown>;
}

export interface Store {
  readLibrary(): Promise<StoredLibrary>;
  /** Ids without a track are absent from the result. */
  readTracks(ids: string[]): Promise<Map<string, Uint8Array>>;
  readRoute(id: string): Promise<Uint8Array | null>;
  /** Null where there is none. */
  readValue(key: string): Promise<unknown>;
  commit(change: Change): Promise<void>;
  clear(): Promise<void>;
}
