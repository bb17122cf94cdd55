import { wrap } from 'comlink';
import type { HeatEngine } from '@/core/heat/heat-engine';
import { Picture } from '@/core/heat/picture';
import type { Heat } from './types';

export function openHeat(): Heat {
  const worker = new Worker(new URL('./heat.worker', window.location.href));
  const death = new Promise<never>((_, reject) => {
    worker.onerror = (event) => {
      event.preventDefault();
      reject(new Error('Its background worker stopped.'));
    };
  });
  death.catch(() => worker.terminate());
  return {
    engine: wrap<HeatEngine>(worker),
    death,
    emptyUrl: `data:application/json,${encodeURIComponent(new Picture().toText())}`,
    close: () => worker.terminate(),
  };
}
