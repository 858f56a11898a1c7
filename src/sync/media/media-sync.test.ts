import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {
  aCatalog,
  aCompany,
  aCustomer,
  aLine,
  aProduct,
  put,
} from '../../../dev/testing/builders';
import {addPicture, addVideo} from '../../../dev/testing/media';
import {startPostgresServer} from '../../../dev/testing/postgres-server';
import {Tablet} from '../../../dev/testing/tablet';
import {selectMediaStage} from '../../features/media/media.slice';
import {readLogo} from '../../features/media/media.thunks';
import {submitDraft} from '../../features/orders/orders.thunks';
import {selectRecord} from '../../features/records/records.selectors';
import {accountName} from '../../features/session/session.slice';
import {settingsChanged} from '../../features/settings/settings.slice';
import {networkChanged} from '../../features/sync/sync.slice';
import {keepMediaOnDevice} from '../../middleware/media.middleware';
import {fileNameOf} from './file-names';
import {KEPT_FREE_BYTES} from './media-library';

const FILES = 8;
const line = aLine();
const teapot = aProduct(line);
let server, rep, customer, logo, front, back, page, video;
let tablet, asked, stop;

const showTeapotWith = (imageUrls, videoUrl) =>
  server.manager.store([put('products', {...teapot, imageUrls, videoUrl})]);

beforeAll(async () => {
  server = await startPostgresServer();
  const {manager} = server;
  rep = await manager.addUser('Riley');
  customer = aCustomer({assignedRepId: rep.user.id});
  [logo, front, back, page] = await Promise.all(
    [1, 2, 3, 4].map(() => addPicture(manager)),
  );
  video = await addVideo(manager);
  const imageUrls = [await addPicture(manager)];
  await manager.store([
    put('company', aCompany({logoUrl: logo})),
    put('productLines', line),
    put('products', aProduct(line, {imageUrls, active: false})),
    put('catalogs', aCatalog({pages: [{imageUrl: page}]})),
    put('customers', customer),
  ]);
});
afterAll(() => server.close());

/** Notes each request for media, and lets `answer` stand in for the server. */
function interceptMedia(answer = send => send()) {
  asked = [];
  tablet.device.intercept = (send, url) => {
    if (url.includes('/sync/')) {
      return send();
    }
    asked.push(url.replace(server.url, ''));
    return answer(send, url);
  };
}

const joinNetwork = isWifi =>
  tablet.dispatch(networkChanged({isConnected: true, isWifi}));

beforeEach(async () => {
  await showTeapotWith([front, back], video);
  tablet = await Tablet.of(rep);
  interceptMedia();
  joinNetwork(true);
  stop = tablet.dispatch(keepMediaOnDevice());
});
afterEach(() => stop());

const stored = () =>
  tablet.device.openMediaFolder(accountName(tablet.state.session)).files;

async function until(holds) {
  while (!holds()) {
    await setTimeout(2);
  }
}

/** Resolves to the stage at which the downloads come to rest. */
async function restAfter(act) {
  const before = tablet.state.media;
  await act();
  await until(
    () =>
      tablet.state.media !== before && !tablet.state.media.status.isDownloading,
  );
  return selectMediaStage(tablet.state);
}
const syncMedia = () => restAfter(() => tablet.sync());

async function numberOfNewOrder() {
  const id = await tablet.writeDraft(customer, [[teapot, 1]]);
  await tablet.dispatch(submitDraft(id));
  await tablet.sync();
  return selectRecord(tablet.state, 'orders', id).number;
}

test('thumbnails come first, then pages and full images, then video, and each only once', async () => {
  expect(await syncMedia()).toBe('complete');
  await syncMedia();

  expect(asked).toEqual([
    ...[logo, front, page, back].map(url => `${url}?size=thumb`),
    ...[page, front, back].map(url => `${url}?size=display`),
    video,
  ]);
  expect(tablet.state.media.status).toMatchObject({
    done: FILES,
    total: FILES,
    bytes: Buffer.concat([...stored().values()]).length,
  });
});

test('only a few download at a time, and an order does not wait for them', async () => {
  interceptMedia(() => new Promise(() => {}));
  await tablet.sync();
  await until(() => asked.length > 0);

  expect(await numberOfNewOrder()).toMatch(/^SO-/);
  expect(asked).toHaveLength(3);
});

test('mobile data is used only once the rep allows it', async () => {
  joinNetwork(false);
  expect(await syncMedia()).toBe('noWifi');
  expect(await tablet.dispatch(readLogo())).toBeUndefined();
  expect(asked).toEqual([]);

  const allow = () => tablet.dispatch(settingsChanged({isWifiOnly: false}));
  expect(await restAfter(allow)).toBe('complete');
});

test('leaving Wi-Fi stops the downloads that are under way', async () => {
  interceptMedia(async send => {
    joinNetwork(false);
    await setTimeout();
    return send();
  });
  expect(await syncMedia()).toBe('noWifi');
  expect(stored().size).toBe(0);

  interceptMedia();
  expect(await restAfter(() => joinNetwork(true))).toBe('complete');
});

test.each([
  ['a dropped connection', () => Promise.reject(new TypeError('Dropped'))],
  ['a hotel’s sign-in page', async () => new Response('<h1>Welcome</h1>')],
])('%s stores nothing, and the next sync tries again', async (_, fail) => {
  interceptMedia((send, url) => (url.includes(front) ? fail() : send()));
  expect(await syncMedia()).toBe('failed');
  expect(stored().size).toBe(FILES - 2);

  interceptMedia();
  expect(await syncMedia()).toBe('complete');
  expect(asked).toHaveLength(2);
});

test('a foreign address is never asked for, and unknown ids hold nothing up', async () => {
  const unknown = Array.from({length: 10}, () => `/media/${randomUUID()}`);
  const foreign = [
    `https://other.test${back}`,
    `//other.test${back}`,
    '/health',
  ];
  await showTeapotWith([...unknown, ...foreign, front], `${video}/../..`);

  expect(await syncMedia()).toBe('failed');
  expect(new Set(asked.map(url => url.split('?')[0]))).toEqual(
    new Set([...unknown, logo, page, front]),
  );
  expect(stored().has(fileNameOf(front, 'display'))).toBe(true);
});

test('unused files are removed, but never another account’s', async () => {
  const others = tablet.device.openMediaFolder('another-account').files;
  others.set(fileNameOf(front, 'thumb'), new Uint8Array(1));
  await syncMedia();
  await showTeapotWith([back]);

  expect(await syncMedia()).toBe('complete');
  expect(stored().size).toBe(FILES - 3);
  expect(others.size).toBe(1);
});

test('after a start with no network, the files are counted and the logo can be read', async () => {
  await syncMedia();
  stop();
  tablet.device.setNetwork({isConnected: false});
  await tablet.restart();

  const start = () => (stop = tablet.dispatch(keepMediaOnDevice()));
  expect(await restAfter(start)).toBe('complete');
  expect([...(await tablet.dispatch(readLogo())).slice(0, 2)]).toEqual([
    0xff, 0xd8,
  ]);
});

describe('a full disk', () => {
  test('stops media while there is still room for orders', async () => {
    tablet.device.findFreeBytes = async () => KEPT_FREE_BYTES;
    expect(await syncMedia()).toBe('diskFull');
    expect(stored().size).toBe(0);

    tablet.device.findFreeBytes = async () => 2 * KEPT_FREE_BYTES;
    expect(await syncMedia()).toBe('complete');
  });

  test('takes room from media to save an order, and says what is missing', async () => {
    await syncMedia();
    tablet.device.beforeDisk = operation => {
      if (operation === 'write' && stored().size === FILES) {
        throw new Error('No space left on device');
      }
    };
    const write = () => tablet.writeDraft(customer, [[teapot, 1]]);
    expect(await restAfter(write)).toBe('failed');

    tablet.device.beforeDisk = () => {};
    expect(await syncMedia()).toBe('complete');
  });
});
