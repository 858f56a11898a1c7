import {randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {readdir} from 'node:fs/promises';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';
import {crc32} from 'node:zlib';
import sharp from 'sharp';
import {call, TEST_PASSWORD} from '../../dev/testing/api-client';
import {addPicture, plainImage, postMedia} from '../../dev/testing/media';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {MEGABYTE} from '../../rules/media';
import {readLogo, removeMedia, storeImage} from './media.service';

let server, manager, rep;
beforeAll(async () => {
  server = await startPostgresServer();
  manager = server.manager;
  rep = await manager.addUser('Riley');
});
afterAll(() => server.close());

const get = (path, headers = {authorization: `Bearer ${rep.token}`}) =>
  fetch(server.url + path, {headers});
const bytesAt = async path =>
  Buffer.from(await (await get(path)).arrayBuffer());
const factsAt = async path => sharp(await bytesAt(path)).metadata();
const storedFiles = async () =>
  (
    await readdir(server.services.settings.MEDIA_DIR, {
      recursive: true,
      withFileTypes: true,
    })
  ).filter(entry => entry.isFile()).length;

function box(name, content) {
  const head = Buffer.from(`0000${name}`);
  head.writeUInt32BE(content.length + 8);
  return Buffer.concat([head, content]);
}
const FTYP = box('ftyp', Buffer.from('isom0000isommp41'));
const MOOV = box('moov', Buffer.alloc(100));
const MDAT = box('mdat', Buffer.alloc(5000, 'frames'));
const MP4 = Buffer.concat([FTYP, MOOV, MDAT]);
const webm = length =>
  Buffer.concat([
    Buffer.from(`1a45dfa3874282847765626d18538067${length}`, 'hex'),
    Buffer.alloc(0x1000),
  ]);
const PDF = Buffer.from(`%PDF-1.7\n${'% a page\n'.repeat(2000)}%%EOF\n`);
const noise = () =>
  sharp(randomBytes(300 * 300 * 3), {
    raw: {width: 300, height: 300, channels: 3},
  });
const half = bytes => bytes.subarray(0, Math.floor(bytes.length / 2));

describe('an image', () => {
  test('is turned upright, loses its location, and comes in three sizes', async () => {
    const photo = await plainImage('teal', 4000, 3000)
      .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '43/1 2/1 20/1'}})
      .withMetadata({orientation: 6})
      .jpeg()
      .toBuffer();
    const {status, body} = await postMedia(manager, photo);

    expect(status).toBe(201);
    expect(body).toEqual({
      id: body.id,
      url: `/media/${body.id}`,
      kind: 'image',
      width: 3000,
      height: 4000,
    });
    for (const [query, width, height] of [
      ['', 3000, 4000],
      ['?size=display', 1920, 2560],
      ['?size=thumb', 384, 512],
    ]) {
      const facts = await factsAt(body.url + query);
      expect(facts).toMatchObject({format: 'jpeg', width, height});
      expect(facts.exif).toBeUndefined();
    }
  });

  test('with nothing to take out is kept byte for byte, under its real type', async () => {
    const png = await plainImage('teal', 40, 30).png().toBuffer();
    const {url} = (await postMedia(manager, png)).body;
    expect((await get(url)).headers.get('content-type')).toBe('image/png');
    expect((await bytesAt(url)).equals(png)).toBe(true);
    expect((await factsAt(`${url}?size=display`)).width).toBe(40);
  });

  test.each([
    ['WebP', image => image.webp()],
    ['GIF', image => image.gif()],
    ['AVIF', image => image.avif({effort: 0})],
    ['TIFF', image => image.tiff()],
    ['CMYK JPEG', image => image.toColourspace('cmyk').jpeg()],
    ['16-bit PNG', image => image.toColourspace('rgb16').png()],
    ['grey PNG', image => image.toColourspace('b-w').png()],
  ])('as %s keeps its colour', async (_, encode) => {
    const file = await encode(plainImage('#808080', 32, 32)).toBuffer();
    const {url} = (await postMedia(manager, file)).body;
    const {channels} = await sharp(await bytesAt(`${url}?size=thumb`)).stats();
    expect(channels.map(({mean}) => Math.round(mean / 64))).toEqual([2, 2, 2]);
  });

  test('can be stored from plain pixels, and removed', async () => {
    const before = await storedFiles();
    const raw = {width: 30, height: 20, channels: 4};
    const {id, url, width} = await storeImage(server.services, {
      data: Buffer.alloc(2400, 255),
      raw,
    });
    expect([width, (await factsAt(url)).format]).toEqual([30, 'jpeg']);

    await removeMedia(server.services, id);
    expect((await get(url)).status).toBe(404);
    expect(await storedFiles()).toBe(before);
  });

  test('that is a logo stays transparent, in a format for documents', async () => {
    const logo = await plainImage('#ff000080').webp().toBuffer();
    const {url} = (await postMedia(manager, logo)).body;
    const read = sharp(Buffer.from(await readLogo(server.services, url)));

    expect((await read.metadata()).format).toBe('png');
    expect((await read.stats()).isOpaque).toBe(false);
    expect((await factsAt(`${url}?size=display`)).hasAlpha).toBe(true);
    expect(await readLogo(server.services, '/media/../x')).toBeUndefined();
  });
});

test.each([
  ['video/mp4', MP4],
  ['video/mp4', Buffer.concat([FTYP, MDAT, MOOV, Buffer.from('phone notes')])],
  ['video/webm', webm('5000')],
  ['video/webm', webm('01ffffffffffffff')],
  ['application/pdf', PDF],
])('a whole %s comes back as it went in', async (type, file) => {
  const {url} = (await postMedia(manager, file)).body;
  expect((await get(url)).headers.get('content-type')).toBe(type);
  expect((await bytesAt(url)).equals(file)).toBe(true);
  expect((await get(`${url}?size=thumb`)).status).toBe(404);
});

describe('a refusal says why, and leaves nothing behind', () => {
  async function hugePng() {
    const png = await plainImage('teal', 1, 1).png().toBuffer();
    png.writeUInt32BE(20_000, 16);
    png.writeUInt32BE(20_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
  }
  const heavyJpeg = async () =>
    Buffer.concat([await plainImage().jpeg().toBuffer()], 50 * MEGABYTE + 1);
  const halfOf = format => async () =>
    half(await noise().toFormat(format).toBuffer());

  // prettier-ignore
  test.each([
    ['text named photo.jpg', () => Buffer.from('<script>'), 415, /not an image/],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 415, /not an image/],
    ['a HEIC', () => box('ftyp', Buffer.from('heic0000mif1heic')), 415, /\.heic file/],
    ['an empty file', () => Buffer.alloc(0), 400, /cut short/],
    ['half a JPEG', halfOf('jpeg'), 400, /image is cut short/],
    ['half a PNG', halfOf('png'), 400, /image is cut short/],
    ['half a WebP', halfOf('webp'), 400, /image is cut short/],
    ['half an MP4', () => half(MP4), 400, /video is cut short/],
    ['an MP4 without its index', () => Buffer.concat([FTYP, MDAT]), 400, /video is cut short/],
    ['half a WebM', () => half(webm('5000')), 400, /video is cut short/],
    ['half a PDF', () => half(PDF), 400, /PDF is cut short/],
    ['an image over 50 MB', heavyJpeg, 413, /limit is 50 MB/],
    ['400 megapixels', hugePng, 413, /20000 × 20000.*120 megapixels/],
  ])('%s', async (_, make, status, message) => {
    const before = await storedFiles();
    const answer = await postMedia(manager, await make());
    expect(answer.body.error.message).toMatch(message);
    expect(answer.status).toBe(status);
    expect(await storedFiles()).toBe(before);
  });

  test('another kind than was asked for', async () => {
    const {body} = await postMedia(manager, PDF, '?kind=video');
    expect(body.error.message).toBe(
      'This is not a video (MP4, MOV or WebM). It is a .pdf file.',
    );
  });

  test('no file', async () => {
    const form = new FormData();
    form.append('name', 'photo');
    for (const body of [form, {file: 'photo'}, undefined]) {
      expect((await manager.call('POST', '/media', body)).status).toBe(400);
    }
  });

  function startRaw(body, length = body.length) {
    const headers = {
      authorization: `Bearer ${manager.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      'content-length': length,
    };
    const sent = request(`${server.url}/media`, {method: 'POST', headers});
    sent.on('error', () => {}).write(body);
    return sent;
  }
  async function sendRaw(body, length) {
    const sent = startRaw(body, length);
    const [reply] = await once(sent, 'response');
    return json(reply).finally(() => sent.destroy());
  }
  const START =
    '--edge\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';

  test('a request that ends before its file does', async () => {
    const before = await storedFiles();
    expect((await sendRaw(START + PDF)).error.code).toBe('cutShort');
    expect(await storedFiles()).toBe(before);
  });

  test('a sender who goes away', async () => {
    async function countOnceNot(count) {
      const now = await storedFiles();
      return now === count ? countOnceNot(count) : now;
    }
    const before = await storedFiles();
    const sent = startRaw(START + PDF, MEGABYTE);
    const during = await countOnceNot(before);
    sent.destroy();
    expect(await countOnceNot(during)).toBe(before);
  });

  test('more than 500 MB, before it is sent', async () => {
    const {error} = await sendRaw(START, 600 * MEGABYTE);
    expect(error.message).toMatch(/too large.*500 MB/);
  });
});

describe('fetching', () => {
  test('supports Range, and is cached for good but never by a shared cache', async () => {
    const {url} = (await postMedia(manager, MP4)).body;
    const ranged = range =>
      get(url, {authorization: `Bearer ${rep.token}`, range});
    const part = await ranged('bytes=4-7');

    expect([part.status, await part.text()]).toEqual([206, 'ftyp']);
    expect(part.headers.get('content-range')).toBe(`bytes 4-7/${MP4.length}`);
    expect(part.headers.get('cache-control')).toMatch(/^private.*immutable$/);
    expect((await ranged('bytes=999999-')).status).toBe(416);
  });

  test('needs a session, and uploading needs a manager', async () => {
    const url = await addPicture(manager);
    expect((await get(url, {})).status).toBe(401);
    expect((await get(`${url}?token=${rep.token}`, {})).status).toBe(401);
    expect((await postMedia(rep, PDF)).status).toBe(403);
  });

  test.each([randomUUID(), 'no-such-file'])('%s is not found', async id => {
    const reply = await get(`/media/${id}`);
    expect(reply.status).toBe(404);
    expect(reply.headers.get('cache-control')).toBe('no-store');
  });

  test('takes a cookie, which opens nothing else and ends with its session', async () => {
    const url = await addPicture(manager);
    const {headers, body} = await call(server, 'POST', '/auth/sign-in', {
      body: {email: manager.user.email, password: TEST_PASSWORD},
    });
    const [cookie, ...terms] = headers.get('set-cookie').split('; ');
    const asToken = {authorization: `Bearer ${cookie.split('=')[1]}`};
    const post = {method: 'POST', headers: {cookie}};

    expect(terms).toEqual(
      expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Path=/media']),
    );
    expect((await get(url, {cookie})).status).toBe(200);
    expect((await get('/sync/pull', {cookie})).status).toBe(401);
    expect((await get('/sync/pull', asToken)).status).toBe(401);
    expect((await fetch(`${server.url}/media`, post)).status).toBe(401);

    await call(server, 'POST', '/auth/sign-out', {token: body.token});
    expect((await get(url, {cookie})).status).toBe(401);
  });

  test('the player page hands a web view the cookie for its video', async () => {
    const {url} = (await postMedia(manager, MP4)).body;
    const reply = await get(`${url}/player`);
    const [cookie] = reply.headers.get('set-cookie').split(';');
    const page = await reply.text();

    expect(page).toContain(`<video src="${url}"`);
    expect(page + cookie).not.toContain(rep.token);
    expect((await get(url, {cookie})).status).toBe(200);
    expect((await get(`${await addPicture(manager)}/player`)).status).toBe(404);
  });
});
