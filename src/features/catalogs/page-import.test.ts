import {aCatalog, put} from '../../../dev/testing/builders';
import {makePdf} from '../../../dev/testing/catalog-pdf';
import {postMedia} from '../../../dev/testing/media';
import {startPostgresServer} from '../../../dev/testing/postgres-server';
import {Tablet} from '../../../dev/testing/tablet';
import {LIMITS} from '../../../models/limits';
import {selectRecord} from '../records/records.selectors';
import {importPages, newImport} from './page-import';

let server;
beforeAll(async () => (server = await startPostgresServer()));
afterAll(() => server.close());

/** An import whose PDF is uploaded already. Its pages can be told apart by their heights. */
async function startImport(heights, pages = []) {
  const catalog = aCatalog({pages});
  await server.manager.store([put('catalogs', catalog)]);
  const pdf = await makePdf(
    ...heights.map(height => page => page.setSize(2400, height)),
  );
  const {body: media} = await postMedia(server.manager, await pdf.save());
  const tablet = await Tablet.of(server.manager);
  await tablet.sync();
  let state = {...newImport([{name: 'spring.pdf'}]), mediaId: media.id};
  return {
    device: tablet.device,
    run: ({signal} = new AbortController()) =>
      tablet.dispatch(
        importPages({
          catalogId: catalog.id,
          from: state,
          onProgress: next => (state = next),
          signal,
        }),
      ),
    pages: () => selectRecord(tablet.state, 'catalogs', catalog.id).pages,
  };
}

test('an import that loses its connection keeps its pages, and goes on without a gap or a repeat', async () => {
  const heights = Array.from({length: 12}, (_, page) => 75 * (page + 1));
  const {device, run, pages} = await startImport(heights);
  let requests = 0;
  device.intercept = (send, url) =>
    url.endsWith('pdf-pages') && ++requests === 2
      ? Promise.reject(new TypeError('Network request failed'))
      : send();

  await expect(run()).rejects.toThrow('The server cannot be reached');
  expect(pages().length).toBeGreaterThan(0);
  expect(await run()).toMatchObject({files: [], pages: 12});
  expect(pages().map(page => page.height)).toEqual(heights);
});

test('an import that is stopped while it saves asks for no more pages', async () => {
  const {device, run, pages} = await startImport(Array(12).fill(75));
  const stopper = new AbortController();
  device.beforeDisk = () => pages().length > 0 && stopper.abort();
  await run(stopper);
  expect(pages().length).toBeLessThan(12);
});

test('pages that a catalog has no room for are refused on the device, with the limit', async () => {
  const {run, pages} = await startImport(
    [75],
    Array(LIMITS.catalogPages).fill({imageUrl: 'page.jpg'}),
  );
  await expect(run()).rejects.toThrow('A catalog holds 500 pages');
  expect(pages()).toHaveLength(500);
});
