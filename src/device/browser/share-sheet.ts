import {safeFileName, type ShareSheet} from '../exchange';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

/** Nothing if there is no share sheet, or the tap that asked for it is too long ago. */
async function tryShare(
  data: ShareData,
): Promise<'shared' | 'cancelled' | undefined> {
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    return (error as Error).name === 'AbortError' ? 'cancelled' : undefined;
  }
}

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), {
    href,
    download: file.name,
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}

export const shareSheet: ShareSheet = {
  async shareLink({title, message, url}) {
    const outcome = await tryShare({title, text: message, url});
    if (!outcome) {
      await navigator.clipboard.writeText(
        [message, url].filter(Boolean).join('\n'),
      );
    }
    return outcome ?? 'copied';
  },

  async shareFiles(made) {
    const files = made.map(
      ({name, type, bytes}) =>
        new File([bytes as Uint8Array<ArrayBuffer>], safeFileName(name), {
          type,
        }),
    );
    const isHandheld = matchMedia('(pointer: coarse)').matches;
    if (!(isHandheld && (await tryShare({files})))) {
      files.forEach(download);
    }
  },
};
