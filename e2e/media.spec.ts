import {randomUUID} from 'node:crypto';
import {aCatalog, aCompany, put} from '../dev/testing/builders';
import {
  addPicture,
  addVideo,
  plainImage,
  SAMPLE_VIDEO,
} from '../dev/testing/media';
import {openSection} from './support/console';
import {boxOf, dragFingers} from './support/fingers';
import {expect, test} from './support/fixtures';

const pictureOf = (app, place) =>
  app.role('img', new RegExp(`^Teapot, picture ${place} of`));
const widthOf = async picture => Math.round((await boxOf(picture)).width);

async function openProduct(app, name) {
  await app.tab('Products');
  await app.button(new RegExp(`^${name}`)).click();
}

test('pictures, catalog pages and video all work after a reload with no network', async ({
  openApp,
  manager,
  company: {rep, teapot, mug},
}) => {
  const [front, back, imageUrl] = await Promise.all(
    [900, 1000, 1100].map(width =>
      addPicture(manager, plainImage('teal', width, 900)),
    ),
  );
  const videoUrl = await addVideo(manager);
  const strays = ['https://pictures.test/mug.jpg', `/media/${randomUUID()}`];
  await manager.store([
    put('products', {...teapot, imageUrls: [front, back], videoUrl}),
    put('products', {...mug, imageUrls: strays, videoUrl: strays[0]}),
    put('catalogs', aCatalog({pages: [{imageUrl}]})),
  ]);

  const app = await openApp(undefined, {hasTouch: true});
  const {page} = app;
  await test.step('the rep starts selling before the video is in', async () => {
    const held = new Promise(resolve =>
      page.context().route(`**${videoUrl}`, resolve, {times: 1}),
    );
    const signedIn = app.signIn(rep.user.email);
    await expect(app.text('6 of 9')).toBeVisible();
    await app.tap('Start selling now');
    await signedIn;
    await (await held).continue();
    await app.menu('Settings');
    await expect(app.text('7 of 9 files · 1 MB')).toBeVisible();
    await app.tap('Back');
  });

  await app.untilInstalled();
  await app.setOffline(true);
  await page.reload();

  await test.step('the gallery swipes and zooms', async () => {
    await openProduct(app, 'Teapot');
    await expect(pictureOf(app, 1)).toHaveJSProperty('naturalWidth', 900);
    await app.expectAccessible();
    const at = x => ({x, y: 400});
    await dragFingers(page, [at(550), at(150)]);
    const picture = pictureOf(app, 2);
    await expect(picture).toHaveJSProperty('naturalWidth', 1000);
    await picture.hover();
    const whole = await widthOf(picture);

    await dragFingers(page, [at(320), at(120)], [at(380), at(580)]);
    await dragFingers(page, [at(550), at(150)]);
    expect(await widthOf(picture)).toBeGreaterThan(2 * whole);
    await page.mouse.dblclick(350, 400);
    await expect.poll(() => widthOf(picture)).toBe(whole);
    await page.mouse.wheel(0, -120);
    await expect.poll(() => widthOf(picture)).toBeGreaterThan(whole);
  });

  await test.step('the video plays, until its screen is left', async () => {
    await app.tap('Video');
    await app.tap('Play video');
    await expect
      .poll(() => page.locator('video').evaluate(video => video.currentTime))
      .toBeGreaterThan(0.2);
    await app.tab('Catalogs');
    await expect(page.locator('video')).toHaveCount(0);
  });

  await app.button(/^(Open )?Spring/).click();
  await expect(app.role('img', /Page 1/)).toHaveJSProperty(
    'naturalWidth',
    1100,
  );
  await page.goBack();

  await test.step('an address that is not ours gives a placeholder', async () => {
    await app.setOffline(false);
    await page.goto(new URL(`/app/product/${mug.id}`, page.url()).href);
    await app.tap('Video');
    await expect(
      app.text('This video is not on the device yet.'),
    ).toBeVisible();
    await expect(page.locator('img').filter({visible: true})).toHaveCount(0);
  });
});

test('a manager adds photos by SKU, orders them, and adds a video and a logo', async ({
  openApp,
  manager,
  company: {teapot, mug},
}) => {
  await manager.store([put('company', aCompany())]);
  const app = await openApp(manager);
  const buffer = await plainImage().jpeg().toBuffer();
  const photo = name => ({name, buffer, mimeType: 'image/jpeg'});
  async function choose(label, files) {
    const chooser = app.page.waitForEvent('filechooser');
    await app.tap(label);
    await (await chooser).setFiles(files);
  }
  async function atServer({id}) {
    await app.sync();
    return (await manager.pull()).changes.products.find(it => it.id === id);
  }

  await openSection(app, 'Products');
  await app.tap('Add or import');
  await app.tap('Add photos by SKU');
  await choose('Choose photos', [
    ...['tea_1 (2).jpg', 'TEA-1.jpg', 'IMG_0042.jpg'].map(photo),
    {...photo(`${mug.sku}.jpg`), buffer: buffer.subarray(0, 900)},
  ]);
  await expect(app.text('No product’s SKU is in this name')).toHaveCount(1);
  await app.tap('Upload 3 photos');
  await expect(app.text('2 photos added')).toBeVisible();
  await expect(app.text(/^This image is cut short/)).toBeVisible();
  await app.expectAccessible();
  const [first, second] = (await atServer(teapot)).imageUrls;
  await app.tap('Back');

  await app.button(/Teapot/).click();
  await app.tap('Move picture 2 earlier');
  const held = new Promise(resolve =>
    app.page.context().route('**/media?kind=video', resolve, {times: 1}),
  );
  await choose('Add a video', SAMPLE_VIDEO);
  await expect(app.button('Save')).toBeDisabled();
  await app.field('SKU').press('Enter');
  await (await held).continue();
  await expect(app.button('Play video')).toBeVisible();
  await app.tap('Save');
  expect(await atServer(teapot)).toMatchObject({
    imageUrls: [second, first],
    videoUrl: expect.stringMatching(/^\/media\//),
  });

  await app.tab('Company');
  await app.tap(/^Edit/);
  await choose('Add your logo', photo('logo.jpg'));
  await expect(app.role('img', 'Logo')).toHaveJSProperty('naturalWidth', 512);
  await app.tap('Save');
  await app.tap('Back');
  await app.tap('Open menu');
  await expect(app.page.locator('img')).toBeInViewport();
});
