import {BroadcastChannel, createLeaderElection} from 'broadcast-channel';

// Long enough for a tab that is alone, or was just reloaded, to have won.
const PATIENCE_MS = 700;

/**
 * Resolves once no other tab runs the app. Two would each hold their own idea
 * of the same storage, and overwrite one another.
 */
export async function becomeOnlyTab(
  whileWaiting: (takeOver: () => void) => void,
): Promise<void> {
  const channel = new BroadcastChannel<'stand aside'>('linefolio');
  const timer = setTimeout(
    () => whileWaiting(() => channel.postMessage('stand aside')),
    PATIENCE_MS,
  );
  await createLeaderElection(channel).awaitLeadership();
  clearTimeout(timer);
  // Reloading ends this tab's writes before the next one begins, and puts it last in line.
  channel.addEventListener('message', () => location.reload());
}
