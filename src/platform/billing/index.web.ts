import type { AppStore } from '@/core/entitlement/app-store';

/** A browser has no App Store, so it has no paywall and no limits. */
export const appStore = null as AppStore | null;
