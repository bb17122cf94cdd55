import { getCalendars, getLocales } from 'expo-localization';
import type { Units } from '@/core/library/preferences';

const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];

const [{ languageTag, regionCode }] = getLocales();

export const locale = {
  tag: languageTag,
  units: (MILE_REGIONS.includes(regionCode ?? '') ? 'mi' : 'km') satisfies Units as Units,
  /** 0 is Sunday. */
  weekStartsOn: (getCalendars()[0].firstWeekday ?? 2) - 1,
};
