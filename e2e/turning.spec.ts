import {anOrder, put} from '../dev/testing/builders';
import {addPicture} from '../dev/testing/media';
import {TABLET} from './support/app';
import {expect, test} from './support/fixtures';

const SMALL_PORTRAIT = {width: 744, height: 1133};

/** Turns the tablet upright and back, and checks after each turn. */
async function turn({page}, check) {
  for (const size of [SMALL_PORTRAIT, TABLET]) {
    await page.setViewportSize(size);
    await page.evaluate(
      () =>
        new Promise(drawn =>
          requestAnimationFrame(() => requestIdleCallback(drawn)),
        ),
    );
    await check();
  }
}

test('turning the tablet keeps what is open, and what was typed', async ({
  company: {rep, customer, teapot},
  manager,
  openApp,
}) => {
  const imageUrls = [await addPicture(manager), await addPicture(manager)];
  const order = anOrder(customer, [[teapot, 1]]);
  await manager.store([put('products', {...teapot, imageUrls})]);
  await rep.store([put('orders', order)]);
  const app = await openApp(manager);
  async function expectKept(label) {
    await app.fill({[label]: 'Half typed'});
    await turn(app, () => expect(app.field(label)).toHaveValue('Half typed'));
    await app.fill({[label]: ''});
    await app.tap('Close');
  }

  await app.startOrder(customer.name);
  await app.tap(/^Order details/);
  await expectKept('Notes');
  await app.setQuantity('Teapot', 2);
  await app.tap('Sign');
  await expectKept('Name of the signer');

  await app.visit(`product/${teapot.id}`);
  await app.tap('Picture 2');
  await app.setQuantity('Teapot', 7);
  await app.tap('Show full screen');
  const picture = app.page
    .getByRole('dialog')
    .getByRole('img', {name: /picture 2 of/});
  await turn(app, () => expect(picture).toBeInViewport());
  await app.tap('Close');
  await expect(app.field('Quantity of Teapot')).toHaveValue('7');

  await app.visit(`admin/desk?chosenId=${order.id}`);
  await app.tap('Reject');
  await expectKept('Reason');
});
