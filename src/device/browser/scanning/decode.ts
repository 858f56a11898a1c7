import {readBarcodes} from 'zxing-wasm/reader';

/** The code nearest the middle of a picture, if it holds one. */
export async function decode(picture: ImageData): Promise<string[]> {
  const found = await readBarcodes(picture, {
    formats: ['EAN13', 'UPCA', 'Code128'],
    maxNumberOfSymbols: 1,
    textMode: 'Plain',
    // A blurred code often reads at half its size.
    downscaleFactor: 2,
    downscaleThreshold: 200,
  });
  return found.map(({text}) => text);
}
