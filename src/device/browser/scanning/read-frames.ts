const LONGEST_SIDE = 1280;
const REST_MS = 50;

/** The part of the video that is on the screen, so that no code is read which the rep cannot see. */
function visibleFrame(
  video: HTMLVideoElement,
  canvas: HTMLCanvasElement,
): ImageData | undefined {
  const {videoWidth, videoHeight, clientWidth, clientHeight} = video;
  const context = canvas.getContext('2d', {willReadFrequently: true});
  if (!context || !videoWidth || !clientHeight || document.hidden) {
    return undefined;
  }
  const zoom = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  const [width, height] = [clientWidth / zoom, clientHeight / zoom];
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  canvas.width = Math.ceil(width * scale);
  canvas.height = Math.ceil(height * scale);
  context.scale(scale, scale);
  context.drawImage(
    video,
    (width - videoWidth) / 2,
    (height - videoHeight) / 2,
  );
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

const decodeIn = (worker: Worker, frame: ImageData): Promise<string[]> =>
  new Promise((resolve, reject) => {
    worker.onmessage = ({data}) => resolve(data);
    worker.onerror = reject;
    worker.postMessage(frame, [frame.data.buffer]);
  });

/** Shows the camera in `video` and decodes its frames off the main thread, one at a time, until `stop`. */
export async function readFrames(
  video: HTMLVideoElement,
  onFrame: (codes: string[]) => void,
  stop: AbortSignal,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', width: 1920, height: 1080},
  });
  const canvas = document.createElement('canvas');
  let worker: Worker | undefined;
  try {
    video.srcObject = stream;
    while (!stop.aborted) {
      if (!stream.active) {
        throw new Error('The camera stopped.');
      }
      const frame = visibleFrame(video, canvas);
      if (frame) {
        worker ??= new Worker(new URL('./decode.worker.ts', import.meta.url), {
          type: 'module',
        });
        const codes = await decodeIn(worker, frame);
        if (!stop.aborted) {
          onFrame(codes);
        }
      }
      await new Promise(resolve => setTimeout(resolve, REST_MS));
    }
  } finally {
    worker?.terminate();
    stream.getTracks().forEach(track => track.stop());
  }
}
