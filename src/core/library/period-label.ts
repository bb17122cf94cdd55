import type { Format } from './format';
import type { TimeRange } from './periods';
import type { Period } from './preferences';

/** A period in words, with a smaller line for what would not fit beside it. */
export function periodLabel(period: Period, { from, to }: TimeRange, format: Format) {
  if (from === -Infinity) return { title: 'All time', detail: null };
  if (period === 'year') return { title: format.year(from), detail: null };
  if (period === 'month') return { title: format.shortMonth(from), detail: null };

  const span = (write: (time: number) => string) => [...new Set([write(from), write(to - 1)])];
  const years = span(format.year);
  if (period === 'custom' && years.length > 1) {
    return { title: `${format.date(from)} –`, detail: format.date(to - 1) };
  }
  return { title: span(format.dayAndMonth).join(' – '), detail: years.join(' – ') };
}
