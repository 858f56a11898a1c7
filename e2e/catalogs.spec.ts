import {aCatalog, aProduct, put} from '../dev/testing/builders';
import {makePdf, photoInGrid, productGrid} from '../dev/testing/catalog-pdf';
import {addPicture, plainImage} from '../dev/testing/media';
import {PHONE, PORTRAIT} from './support/app';
import {boxOf, dragFingers, dragMouse} from './support/fingers';
import {expect, test} from './support/fixtures';

const SPOT = {x: 0.3, y: 0.35, w: 0.4, h: 0.3};

const pageImage = (app, number) => app.role('img', `Page ${number}`).last();

/** Resolves to a function from shares of that page to a point on the screen. */
async function pointsOn(app, number) {
  await expect(pageImage(app, number)).toBeInViewport({ratio: 0.99});
  const {x, y, width, height} = await boxOf(pageImage(app, number));
  return (across, down) => ({x: x + across * width, y: y + down * height});
}

/** Till then it takes every touch, and a touch by coordinates does not wait. */
const untilMenuHasFaded = app => app.button(/^Teapot/).hover();

const near = box =>
  Object.fromEntries(
    Object.entries(box).map(([side, share]) => [
      side,
      expect.closeTo(share, 2),
    ]),
  );

const expectTeapotInPlace = (app, number) =>
  expect
    .poll(async () => {
      const page = await boxOf(pageImage(app, number));
      const spot = await boxOf(app.button(/^Teapot/));
      return {
        x: (spot.x - page.x) / page.width,
        y: (spot.y - page.y) / page.height,
        w: spot.width / page.width,
        h: spot.height / page.height,
        shape: page.width / page.height,
      };
    })
    .toEqual(near({...SPOT, shape: 2 / 3}));

test('acceptance check 6: a hotspot opens its product, offline, at every size and zoom', async ({
  manager,
  company,
  openApp,
}) => {
  const {rep, line, teapot, customer} = company;
  const retired = aProduct(line, {name: 'Retired jug', active: false});
  const imageUrl = await addPicture(manager, plainImage('wheat', 800, 1200));
  const hotspots = [
    {...SPOT, productId: teapot.id},
    {x: 0, y: 0, w: 0.2, h: 0.2, productId: retired.id},
  ];
  // As another system would push them: with no width or height.
  const pages = [[], [], [], hotspots, [], []].map(spots => ({
    imageUrl,
    hotspots: spots,
  }));
  await manager.store([
    put('products', retired),
    put('catalogs', aCatalog({title: 'Spring', pages})),
    put('catalogs', aCatalog({title: 'Withdrawn', pages, active: false})),
  ]);
  const app = await openApp(rep, {hasTouch: true});
  await app.menu('Settings');
  await expect(app.text('Everything is on this device')).toBeVisible();
  await app.tap('Back');
  await app.untilInstalled();
  await app.setOffline(true);
  await app.page.reload();

  await app.startOrder(customer.name);
  await app.tap('Open a catalog');
  await expect(app.button('Spring')).toBeVisible();
  await expect(app.button('Withdrawn')).toHaveCount(0);
  await app.expectAccessible();
  await app.tap('Spring');
  await expect(app.text('1 of 6')).toBeVisible();
  await dragFingers(app.page, [
    {x: 800, y: 400},
    {x: 400, y: 400},
  ]);
  await expect(app.text('2–3 of 6')).toBeVisible();
  await app.tap('Page 4');
  await expectTeapotInPlace(app, 4);
  await expect(app.button('Retired jug')).toHaveCount(0);

  await app.button('Teapot').tap();
  await expect(app.text(/TEA-1/)).toBeVisible();
  await app.tap('Add to order');
  await app.tap('Back');
  await expect(app.text('4–5 of 6')).toBeVisible();
  await expect(app.button('Teapot, 1 on the order')).toContainText('1');
  await app.expectAccessible();

  await app.page.setViewportSize(PORTRAIT);
  await expect(app.text('4 of 6')).toBeVisible();
  await expectTeapotInPlace(app, 4);
  const at = await pointsOn(app, 4);
  await dragFingers(
    app.page,
    [at(0.45, 0.5), at(0.2, 0.5)],
    [at(0.55, 0.5), at(0.8, 0.5)],
  );
  await expect
    .poll(async () => (await boxOf(pageImage(app, 4))).width)
    .toBeGreaterThan(PORTRAIT.width);
  await expectTeapotInPlace(app, 4);

  await app.page.setViewportSize(PHONE);
  await expect(app.page).toHaveURL(/page=4/);
  await app.page.reload();
  await app.menu('Full screen');
  await untilMenuHasFaded(app);
  await expectTeapotInPlace(app, 4);
  await expect(pageImage(app, 4)).toHaveJSProperty('naturalWidth', 800);
  const onPhone = await pointsOn(app, 4);
  await dragMouse(app.page, onPhone(0.65, 0.5), onPhone(0.1, 0.5));
  await app.tap('Leave full screen');
  await expect(app.text('5 of 6')).toBeVisible();
  await app.tap(/Review/);
  await expect(app.total).toContainText('$10.00');
});

async function chooseFiles(app, files) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Choose a PDF or page images');
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, bytes]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

test('a manager makes a catalog from a PDF and images, and edits it by mouse and by touch', async ({
  manager,
  company,
  openApp,
}) => {
  const {rep, teapot, mug} = company;
  const app = await openApp(manager, {hasTouch: true});
  await app.tab('Catalogs');
  await app.tap('Edit catalogs');
  await app.tap('New catalog');
  await app.fill({Title: 'Autumn'});
  await app.tap('Save');
  await chooseFiles(app, {
    '10 back.png': await plainImage('navy', 600, 900).png().toBuffer(),
    '2 inside.PDF': await (
      await makePdf(productGrid('tea-1', 'MUG-6'), productGrid())
    ).save(),
    '3 broken.pdf': '%PDF-1.7\nnothing\n%%EOF\n',
  });
  await expect(app.text(/^This PDF is damaged/)).toBeVisible({timeout: 30_000});
  await app.tap('Skip this file');
  await expect(app.text('Added 3 pages with 2 hotspots')).toBeVisible();
  await app.tap('Done');

  await app.setOffline(true);
  await app.tap('Delete hotspot of Teapot');
  await app.tap('Undo');
  await expect(app.text('2 hotspots')).toBeVisible();
  await app.tap('Delete hotspot of Mug');
  await app.expectAccessible();
  await app.tap('Next page');
  await app.tap('Remove page');
  await expect(app.text('2 of 2')).toBeVisible();
  await app.setOffline(false);

  const at = await pointsOn(app, 2);
  await dragMouse(app.page, at(0.4, 0.3), at(0.1, 0.1));
  await app.tap(/^Teapot/);
  await dragFingers(app.page, [at(0.25, 0.2), at(0.45, 0.3)]);
  await dragMouse(app.page, at(0.6, 0.4), at(0.8, 0.5));
  await app.tap('Change product of Teapot');
  await app.tap(/^Mug/);
  await dragFingers(app.page, [at(0.1, 0.7), at(0.5, 0.9)]);
  await app.tap(/^Teapot/);
  await dragFingers(app.page, [at(0.1, 0.7), at(0.2, 0.6)]);
  await app.tap('Move to…');
  await app.fill({'New page number': '1'});
  await app.tap('Move');
  await app.sync();

  const [{title, pages}] = (await rep.pull()).changes.catalogs;
  expect({title, pages}).toMatchObject({
    title: 'Autumn',
    pages: [
      {
        width: 600,
        height: 900,
        hotspots: [
          {...near({x: 0.3, y: 0.2, w: 0.5, h: 0.3}), productId: mug.id},
          {...near({x: 0.2, y: 0.6, w: 0.3, h: 0.3}), productId: teapot.id},
        ],
      },
      {hotspots: [{productId: teapot.id}]},
    ],
  });

  await app.tap('Next page');
  await app.menu('View as a rep');
  await untilMenuHasFaded(app);
  const photo = (await pointsOn(app, 2))(photoInGrid(0).x, photoInGrid(0).y);
  await app.page.mouse.click(photo.x, photo.y);
  await expect(app.button('Add to order')).toBeVisible();
});
