import type { AppStore } from '@/core/entitlement/app-store';
import { createStoreKit } from './store-kit';

export const appStore = createStoreKit() as AppStore | null;
