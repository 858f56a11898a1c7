import type {FontFile} from '../../../documents/stationery';
import bold from '../../assets/fonts/Inter-Bold.ttf';
import medium from '../../assets/fonts/Inter-Medium.ttf';
import type {MadeFile} from '../exchange';
import type {Printing} from '../printing';

const FONT_URLS: Record<FontFile, string> = {
  'Inter-Medium.ttf': medium,
  'Inter-Bold.ttf': bold,
};

let lastFrame: HTMLIFrameElement | undefined;

// Nothing says when the print dialog has closed, so each print clears the last one's frame.
async function print({bytes, type}: MadeFile): Promise<void> {
  if (lastFrame) {
    URL.revokeObjectURL(lastFrame.src);
    lastFrame.remove();
  }
  const file = new Blob([bytes as Uint8Array<ArrayBuffer>], {type});
  const frame = Object.assign(document.createElement('iframe'), {
    src: URL.createObjectURL(file),
    style: 'position: fixed; width: 1px; height: 1px; visibility: hidden',
  });
  lastFrame = frame;
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

const canPrint =
  navigator.pdfViewerEnabled && !matchMedia('(pointer: coarse)').matches;

export const printing: Printing = {
  async readFont(file) {
    const response = await fetch(FONT_URLS[file]);
    return new Uint8Array(await response.arrayBuffer());
  },
  print: canPrint ? print : undefined,
};
