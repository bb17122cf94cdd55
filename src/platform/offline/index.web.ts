import { Workbox } from 'workbox-window';
import type { Offline } from './types';

export const offline: Offline = {
  keepAvailable(onUpdate) {
    // Absent on plain HTTP away from this computer, and in some private windows.
    if (!('serviceWorker' in navigator)) return;
    const workbox = new Workbox(`${process.env.EXPO_BASE_URL ?? ''}/service-worker.js`);
    const reload = () => window.location.reload();
    let accepted = false;

    // Never unasked: a reload would end an import or a video half way.
    workbox.addEventListener('waiting', () =>
      onUpdate(() => {
        accepted = true;
        workbox.messageSkipWaiting();
      }),
    );
    workbox.addEventListener('controlling', ({ isUpdate }) => {
      if (accepted) reload();
      else if (isUpdate) onUpdate(reload);
    });
    workbox.register().catch((error) => console.warn('The app will not open offline.', error));
  },
};
