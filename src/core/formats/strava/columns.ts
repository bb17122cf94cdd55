import { namesASport, sportNamed } from '../sport-names';
import { looksLikeDate } from './dates';

/** Indexes into a row; -1 where the export has no such column. */
export type Columns = NonNullable<ReturnType<typeof findColumns>>;

const ACTIVITY_FILE = /(^|[/\\])[^/\\]+\.(gpx|fit|tcx)(\.gz)?$/i;
const SAMPLE_ROWS = 300;

/**
 * Headings are in the account's language and the layout changes from year to year, so a column is
 * found by its English heading, by its values, or by its place beside one found that way.
 */
export function findColumns(header: string[], rows: string[][]) {
  // A second "Distance" that has been through a data tool is "Distance.1" or "Distance_2".
  const headings = header.map((text) =>
    text
      .toLowerCase()
      .replace(/[._ ]\(?\d\)?$/, '')
      .replace(/[\s_-]+/g, ' ')
      .trim(),
  );
  const sample = rows.slice(0, SAMPLE_ROWS);
  const named = (pattern: RegExp, otherwise: () => number) => {
    const index = headings.findIndex((heading) => pattern.test(heading));
    return index < 0 ? otherwise() : index;
  };
  const mostly = (test: (value: string) => boolean, from = 0) =>
    headings.findIndex(
      (_, i) => i >= from && sample.filter((row) => test(row[i] ?? '')).length > sample.length / 2,
    );
  const repeatOf = (index: number) =>
    index < 0 ? -1 : headings.indexOf(headings[index], index + 1);

  const date = named(/^(activity )?date$/, () => mostly(looksLikeDate));
  const id = named(/^(activity )?id$/, () => mostly((value) => /^\d{4,}$/.test(value)));
  if (date < 0 || id < 0) return null;
  const type = named(/^activity type$/, () => named(/^type$/, () => date + 2));
  const file = headings.findIndex((_, i) => rows.some((row) => isActivityFile(row[i] ?? '')));
  const firstElapsed = named(/^elapsed time$/, () => type + 2);
  const firstDistance = named(/^distance$/, () => firstElapsed + 1);

  // The first distance is in the account's unit and the second in metres. In 2018 there was one.
  const is2018 = headings[id] === 'id' && headings.includes('filename');
  const distanceM = is2018 ? firstDistance : repeatOf(firstDistance);
  const listsSports = sample.some((row) => namesASport(sportNamed(row[type] ?? '')));
  const isIndex = file >= 0 || distanceM >= 0 || (listsSports && headings[id] === 'activity id');
  if (!isIndex || firstDistance >= headings.length) return null;

  const beside = (steps: number) => () => (is2018 || distanceM < 0 ? -1 : distanceM + steps);
  return {
    date,
    name: named(/^(activity )?name$/, () => date + 1),
    type,
    file,
    elapsedS: firstElapsed,
    movingS: named(/^moving time$/, beside(-1)),
    distanceM,
    elevGainM: named(/^elevation gain$/, beside(3)),
    energyKcal: named(/^calories$/, beside(17)),
  };
}

export function isActivityFile(value: string): boolean {
  return value.length < 300 && !/\s\S+\s/.test(value) && ACTIVITY_FILE.test(value);
}
