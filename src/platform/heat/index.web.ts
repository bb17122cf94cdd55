import { wrap } from 'comlink';
import type { HeatEngine } from '@/core/heat/heat-engine';
import { EMPTY_PICTURE } from '@/core/heat/picture';
import type { OpenHeat } from './types';

export const openHeat: OpenHeat = (onDeath) => {
  const worker = new Worker(new URL('./heat.worker', window.location.href));
  worker.onerror = (event) => {
    event.preventDefault();
    onDeath();
  };
  return {
    engine: wrap<HeatEngine>(worker),
    emptyUrl: `data:application/json,${encodeURIComponent(EMPTY_PICTURE)}`,
    close: () => worker.terminate(),
  };
};
