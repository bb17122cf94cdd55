import type { HealthStore } from '@/core/health/health-store';

/** A browser cannot reach Health. It imports Health's export instead. */
export const healthStore = null as HealthStore | null;
