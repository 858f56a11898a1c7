import type {OfflineGap} from '../device';

/** Also asks the browser not to clear our storage when it runs short of room. */
export async function findOfflineGaps(): Promise<OfflineGap[]> {
  if (!('serviceWorker' in navigator)) {
    return ['https'];
  }
  const gaps: OfflineGap[] = [];
  if (!(await navigator.serviceWorker.getRegistration())?.active) {
    gaps.push('download');
  }
  const isInstalled = matchMedia('(display-mode: standalone)').matches;
  if (!(await navigator.storage.persist()) && !isInstalled) {
    gaps.push('install');
  }
  return gaps;
}
