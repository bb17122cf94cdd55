import {
  fetchProducts,
  finishTransaction,
  getActiveSubscriptions,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  showManageSubscriptionsIOS,
  type Purchase,
  type PurchaseIOS,
} from 'expo-iap';
import type { AppStore, PurchaseOutcome, Transaction } from '@/core/entitlement/app-store';
import identity from '../../../identity.json';

const sku = identity.productId;

/** The library reports these as errors. */
const OUTCOME_BY_CODE: Record<string, PurchaseOutcome | undefined> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'deferred',
};

export function createStoreKit(): AppStore {
  let connected = false;
  let record: ((transaction: Transaction) => void) | undefined;
  const settled = new Set<string>();

  async function connect() {
    connected ||= await initConnection();
    if (!connected) throw new Error('This iPhone does not allow purchases.');
  }

  // A purchase arrives twice: as the result of the request, and as an event.
  function settle(purchase: Purchase): boolean {
    if (purchase.productId !== sku || purchase.purchaseState !== 'purchased') return false;
    if (!record || settled.has(purchase.id)) return true;
    const { expirationDateIOS, revocationDateIOS, renewalInfoIOS } = purchase as PurchaseIOS;
    record({
      expiresAt: expirationDateIOS ?? null,
      willRenew: renewalInfoIOS?.willAutoRenew ?? purchase.isAutoRenewing,
      revoked: Boolean(revocationDateIOS),
    });
    settled.add(purchase.id);
    // StoreKit offers an unfinished transaction again at the next launch.
    finishTransaction({ purchase, isConsumable: false }).catch(() => settled.delete(purchase.id));
    return true;
  }

  return {
    onTransaction(listener) {
      record = listener;
      const subscription = purchaseUpdatedListener(settle);
      return () => subscription.remove();
    },

    async readPrice() {
      await connect();
      const products = await fetchProducts({ skus: [sku], type: 'subs' });
      return products?.[0]?.displayPrice ?? null;
    },

    async readSubscription() {
      await connect();
      // Being listed is what counts: `isActive` is false during a billing grace period.
      const [subscription] = await getActiveSubscriptions([sku]);
      if (!subscription) return null;
      const { expirationDateIOS, renewalInfoIOS } = subscription;
      return {
        expiresAt: expirationDateIOS ?? null,
        willRenew: renewalInfoIOS?.willAutoRenew ?? null,
        graceUntil: renewalInfoIOS?.gracePeriodExpirationDate ?? null,
      };
    },

    async purchase() {
      await connect();
      try {
        const result = await requestPurchase({ type: 'subs', request: { apple: { sku } } });
        return [result ?? []].flat().filter(settle).length > 0 ? 'purchased' : 'deferred';
      } catch (error) {
        const outcome = OUTCOME_BY_CODE[(error as { code?: string }).code ?? ''];
        if (!outcome) throw error;
        return outcome;
      }
    },

    async restore() {
      await connect();
      await restorePurchases();
    },

    // Apple's sheet. `deepLinkToSubscriptions` would leave the app for a web address.
    async manage() {
      await connect();
      await showManageSubscriptionsIOS();
    },
  };
}
