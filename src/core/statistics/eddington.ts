export interface Eddington {
  /** The largest E with at least E days of at least E units each. */
  number: number;
  /** How many more days of `number + 1` units would raise it. */
  daysToNext: number;
}

/** Adding up a day in metres can leave exactly 13 miles a rounding error short. */
const ROUNDING_M = 0.001;

export function eddington(dayDistancesM: number[], metresPerUnit: number): Eddington {
  const longestFirst = Float64Array.from(dayDistancesM).sort().reverse();
  const reaches = (metres: number, units: number) => metres + ROUNDING_M >= units * metresPerUnit;
  let number = 0;
  while (reaches(longestFirst[number] ?? 0, number + 1)) number++;
  const done = longestFirst.filter((metres) => reaches(metres, number + 1)).length;
  return { number, daysToNext: number + 1 - done };
}
