import {registerSW} from 'virtual:pwa-register';

let isInUse = false;
for (const event of ['pointerdown', 'keydown']) {
  window.addEventListener(event, () => (isInUse = true), {
    once: true,
    capture: true,
  });
}

/**
 * Stores the app's own files so that it starts with no network. A new version
 * takes over at a start, never in the middle of someone's work.
 */
export async function keepAppOffline(): Promise<void> {
  if ('serviceWorker' in navigator) {
    const update = registerSW({
      immediate: true,
      onNeedRefresh: () => !isInUse && update(),
    });
    await navigator.storage.persist();
  }
}
