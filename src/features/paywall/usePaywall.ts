import { useCallback, useEffect, useState } from 'react';
import { haptic } from '@/platform/haptics';
import { buyPro, readPrice, restorePro } from '@/state/entitlement';
import { RESTORE_MESSAGES, STORE_UNAVAILABLE } from './store-messages';

interface Message {
  message: string;
  problem?: boolean;
}

/** The paywall closes by itself on success, and a cancellation needs no word. */
const AFTER_BUYING = {
  purchased: null,
  cancelled: null,
  deferred: { message: 'Waiting for approval. Pro unlocks as soon as it is given.' },
  failed: { message: STORE_UNAVAILABLE, problem: true },
};

export function usePaywall() {
  /** Undefined while it loads; null where the store is unavailable. */
  const [price, setPrice] = useState<string | null>();
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState<Message | null>(null);

  const loadPrice = useCallback(() => {
    setPrice(undefined);
    void readPrice().then(setPrice);
  }, []);
  useEffect(loadPrice, [loadPrice]);

  const attempt = (action: () => Promise<Message | null>) => async () => {
    setBusy(true);
    setOutcome(null);
    const result = await action();
    if (result?.problem) haptic('error');
    setOutcome(result);
    setBusy(false);
  };

  return {
    price,
    busy,
    outcome,
    loadPrice,
    buy: attempt(async () => AFTER_BUYING[await buyPro()]),
    restore: attempt(async () => {
      const result = await restorePro();
      return { message: RESTORE_MESSAGES[result], problem: result === 'failed' };
    }),
  };
}
