import { readHealthExport, type HealthExport } from '../formats/apple-health/read-export';
import { baseName, folderOf, type Entry } from '../formats/archive/entry';
import { inflatedFile } from '../formats/archive/inflated-file';
import { inflateInPieces } from '../formats/archive/inflate';
import { checkExpansion, openContent, type Machine } from '../formats/archive/open-content';
import { listZip, tooManyEntries } from '../formats/archive/zip';
import { LIMITS, MB } from '../formats/limits';
import { ACTIVITY_NAME, notAnActivity } from '../formats/read-activity-file';
import { isZip, recognise, type FileKind } from '../formats/recognise';
import { Refusal, tooLarge } from '../formats/refusal';
import { healthJobs, stravaJobs } from './index-jobs';
import { refusalFor } from './interruption';
import { outcomeOf, refusedOutcome, type Job, type Outcome } from './job';
import { createFileFinder } from './listed-files';

/** A job to run, or an outcome that needed none. Its weight is its share of the chosen bytes. */
export type Step = ({ job: Job } | { outcome: Outcome }) & { weight: number };

export interface PlanOptions {
  machine: Machine;
  /** Reports the weight of an index as it is read. */
  onIndexRead(weight: number): void;
  /** Lets an interrupted import keep a Health export's list, which can take minutes to read. */
  remember(path: string, read: () => Promise<HealthExport>): Promise<HealthExport>;
  /** Takes over a zip that is the app's own backup, and says whether it was one. */
  restore?(entries: Entry[]): Promise<Outcome | null>;
}

const SYSTEM_FILE = /(^|\/)(__MACOSX\/|\._[^/]*$|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/;
const MEDIA_NAME = /\.(jpe?g|png|heic|mp4|mov|json)$/i;
const FEW_FILES = 20;
/** A larger file is looked at before it is handed to a worker whole. */
const SMALL_BYTES = 4 * MB;

/** Turns chosen files into jobs, opening zips and reading indexes on the way. */
export class Planner {
  private entriesListed = 0;

  constructor(private readonly options: PlanOptions) {}

  /** The same files always give the same steps in the same order. */
  async *plan(all: Entry[], weightPerByte = 1, depth = 0): AsyncGenerator<Step> {
    const entries = all.filter(({ path }) => !SYSTEM_FILE.test(path));
    const weightOf = (entry: Entry) => entry.data.size * weightPerByte;

    // An index must be read before its files. Names only spare most files this first look.
    const kinds = new Map<Entry, FileKind | Refusal>();
    for (const entry of entries) {
      const isOrdinary = ACTIVITY_NAME.test(entry.path) || MEDIA_NAME.test(entry.path);
      if (!isOrdinary || entries.length <= FEW_FILES) kinds.set(entry, await this.look(entry));
    }
    const indexes = entries.filter((entry) =>
      ['strava', 'health'].includes(kinds.get(entry) as string),
    );
    const listed = new Map<Entry, Job[]>(indexes.map((index) => [index, []]));
    const find = createFileFinder(indexes.length > 0 ? entries : []);
    for (const index of indexes) {
      const { jobs, outcome } = await this.readIndex(index, find, weightOf(index));
      yield { outcome, weight: 0 };
      // Each job waits for its first file's turn, so that a zip is read from start to end.
      for (const job of jobs) {
        for (const file of job.files) if (!listed.has(file)) listed.set(file, []);
        listed.get(job.files[0] ?? index)?.push(job);
      }
    }

    const exportFolders = indexes.map(({ path }) => folderOf(path)).filter(Boolean);
    for (const entry of [...entries.filter((entry) => !indexes.includes(entry)), ...indexes]) {
      const jobs = listed.get(entry);
      const weight = indexes.includes(entry) ? 0 : weightOf(entry);
      if (jobs) {
        for (const job of jobs) yield { job, weight: weight / jobs.length };
        if (jobs.length === 0) yield { outcome: outcomeOf(), weight };
        continue;
      }
      const source = entry.path;
      const besideIndex = exportFolders.some((folder) => source.startsWith(folder));
      const isPlain = ACTIVITY_NAME.test(source) && entry.data.size < SMALL_BYTES && !entry.refusal;
      const kind = kinds.get(entry) ?? (isPlain ? 'fit' : await this.look(entry));
      if (kind === 'zip') yield* this.planZip(entry, weight, depth + 1);
      else if (kind instanceof Refusal)
        yield { outcome: refusedOutcome(kind, { source, files: [entry], besideIndex }), weight };
      else yield { job: { source, files: [entry], besideIndex, depth }, weight };
    }
  }

  private async look(entry: Entry): Promise<FileKind | Refusal> {
    try {
      await this.options.machine.pause();
      // Unlike the native inflater, this one does no more work than is asked of it.
      const machine = { ...this.options.machine, inflate: inflateInPieces };
      const { head, damaged } = await openContent(entry, machine);
      const kind = recognise(head);
      if (kind === 'unknown') return notAnActivity(entry.path, head, damaged);
      if (kind === 'health' || kind === 'zip') return kind;
      checkExpansion(entry.size, entry.data.size);
      return entry.size > LIMITS.xmlBytes ? tooLarge(LIMITS.xmlBytes) : kind;
    } catch (error) {
      return refusalFor(error);
    }
  }

  private async readIndex(index: Entry, find: ReturnType<typeof createFileFinder>, weight: number) {
    const { machine, onIndexRead, remember } = this.options;
    const source = index.path;
    let reported = 0;
    const onRead = (bytes: number) => {
      onIndexRead(((bytes - reported) / index.data.size) * weight);
      reported = bytes;
    };
    const outcome = outcomeOf();
    let jobs: Job[] = [];
    try {
      const content = await openContent(index, machine, onRead);
      if (recognise(content.head) === 'strava') {
        jobs = await stravaJobs(index, content, find, machine.pause);
      } else {
        const health = await remember(source, () => readHealthExport(content));
        jobs = healthJobs(index, health, find);
        const reason =
          'The export is cut short, so its later workouts are missing. Export it again.';
        if (health.partial) outcome.partial.push({ source, reason });
      }
      if (jobs.length === 0)
        outcome.skipped.push({ source, reason: `${baseName(source)} lists no workouts.` });
    } catch (error) {
      outcome.skipped.push({ source, reason: refusalFor(error).message });
    }
    onRead(index.data.size);
    return { jobs, outcome };
  }

  private async *planZip(zip: Entry, weight: number, depth: number): AsyncGenerator<Step> {
    const { machine, restore } = this.options;
    const source = zip.path;
    let listing;
    try {
      if (depth > LIMITS.zipDepth) {
        throw new Refusal(
          `Zips are nested more than ${LIMITS.zipDepth} deep. Unzip the outer ones.`,
        );
      }
      const isStored = !zip.deflated && isZip(await zip.data.read(0, 4));
      listing = await listZip(
        isStored ? zip.data : await inflatedFile(zip, machine),
        machine.pause,
      );
      if (depth === 1) this.entriesListed = 0;
      this.entriesListed += listing.entries.length;
      if (this.entriesListed > LIMITS.zipEntries) throw tooManyEntries();
      const [first] = listing.entries;
      if (first?.refusal && listing.entries.every(({ refusal }) => refusal)) {
        throw new Refusal(first.refusal);
      }
    } catch (error) {
      yield { outcome: refusedOutcome(refusalFor(error), { source, files: [zip] }), weight };
      return;
    }

    const { entries, partial } = listing;
    const restored = await restore?.(entries);
    if (restored) return yield { outcome: restored, weight };
    if (partial) {
      const reason = 'The zip is cut short or damaged, so files are missing. Download it again.';
      yield { outcome: outcomeOf({ partial: [{ source, reason }] }), weight: 0 };
    }
    const bytes = entries.reduce((sum, { data }) => sum + data.size, 0);
    yield* this.plan(entries, weight / (bytes || 1), depth);
  }
}
