import {prepareZXingModule} from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import {decode} from './decode';

// Left to itself, the library loads its WebAssembly from a CDN.
prepareZXingModule({overrides: {locateFile: () => wasmUrl}});

addEventListener('message', ({data}: MessageEvent<ImageData>) =>
  decode(data).then(codes => postMessage(codes), reportError),
);
