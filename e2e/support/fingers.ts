import {expect} from '@playwright/test';

const STEPS = 10;

/** A picture has no size before its layout, and is drawn anew when its file reaches the device. */
export async function boxOf(picture) {
  let box;
  await expect
    .poll(async () => (box = await picture.boundingBox())?.width ?? 0)
    .toBeGreaterThan(10);
  return box;
}

/** Puts a finger down for each `[from, to]`, moves them together and lifts them. Two make a pinch. */
export async function dragFingers(page, ...paths) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  for (let step = 0; step <= STEPS; step++) {
    await touch(
      step === 0 ? 'touchStart' : 'touchMove',
      paths.map(([from, to], id) => ({
        id,
        x: from.x + ((to.x - from.x) * step) / STEPS,
        y: from.y + ((to.y - from.y) * step) / STEPS,
      })),
    );
  }
  await touch('touchEnd', []);
  await session.detach();
}

export async function dragMouse(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, {steps: STEPS});
  await page.mouse.up();
}
