import {rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {toBuffer} from 'bwip-js';
import sharp from 'sharp';

const [width, height] = [640, 480];
const file = join(tmpdir(), `linefolio-camera-${process.pid}.y4m`);

function writeFrame(brightness, flag) {
  const head = `YUV4MPEG2 W${width} H${height} F15:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const noColour = Buffer.alloc((width * height) / 2, 128);
  writeFileSync(
    file,
    Buffer.concat([Buffer.from(head), brightness, noColour]),
    {
      flag,
    },
  );
}

/** A video of one frame, which Chromium plays in a loop and reads from the disk each time. */
export const camera = {
  chromiumFlags: [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${file}`,
    '--deny-permission-prompts',
  ],
  plugIn: () => writeFrame(Buffer.alloc(width * height, 150), 'w'),
  unplug: () => rmSync(file),

  /** Holds a label in front of it, a little askew and out of focus. */
  async show(format, text) {
    const label = await toBuffer({
      bcid: format,
      text,
      scale: 3,
      padding: 14,
      includetext: true,
      backgroundcolor: 'FFFFFF',
    });
    const held = await sharp(label)
      .rotate(4, {background: '#0000'})
      .blur(0.7)
      .toBuffer();
    const frame = await sharp({
      create: {width, height, channels: 3, background: '#999'},
    })
      .composite([{input: held}])
      .extractChannel(0)
      .raw()
      .toBuffer();
    writeFrame(frame, 'r+');
  },
};

const sleep = ms => new Promise(resolve => setTimeout(resolve, ms));

/** Five scans a second. Like a real scanner, it does not wait for the page to keep up. */
export async function scanByHand({page}, ...codes) {
  const session = await page.context().newCDPSession(page);
  const sent = [];
  const press = (key, fields) =>
    ['keyDown', 'keyUp'].forEach(type =>
      sent.push(session.send('Input.dispatchKeyEvent', {type, key, ...fields})),
    );
  for (const code of codes) {
    [...code].forEach(key => press(key, {text: key}));
    press('Enter', {text: '\r', windowsVirtualKeyCode: 13});
    await sleep(200);
  }
  await Promise.all(sent);
  await session.detach();
}
