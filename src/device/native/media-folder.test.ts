import {downloadFile, mkdir, stopDownload} from '@dr.pogodin/react-native-fs';
import {openMediaFolder} from './media-folder';

const mockDisk = new Map();
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
  mkdir: jest.fn(),
  exists: async path => mockDisk.has(path),
  unlink: async path => mockDisk.delete(path),
  readFile: async path => btoa(mockDisk.get(path)),
  moveFile: async (from, to) =>
    mockDisk.set(to, mockDisk.get(from)).delete(from),
  readDir: async folder =>
    [...mockDisk]
      .filter(([path]) => path.startsWith(`${folder}/`))
      .map(([path, file]) => ({
        name: path.split('/').pop(),
        size: file.length,
      })),
}));

const folder = openMediaFolder('riley');
const HEAD = {statusCode: 200, headers: {'X-Linefolio-Api': '1'}};
const never = () => new Promise(() => {});

/** The library writes four bytes, and then `end` decides how it goes on. */
function download(
  end,
  {check = () => {}, signal = new AbortController().signal} = {},
) {
  downloadFile.mockImplementation(options => ({
    jobId: 7,
    promise: Promise.resolve().then(() => {
      mockDisk.set(options.toFile, 'JPEG');
      options.begin({...HEAD, contentLength: 4});
      return end(options);
    }),
  }));
  return folder.download('a.thumb', {url: '/a', headers: {}, check, signal});
}

beforeEach(() => {
  mockDisk.clear();
  jest.clearAllMocks();
});

test('a file appears only once it is whole, for its account alone', async () => {
  const check = jest.fn();
  await download(
    async () => {
      expect(await folder.open('a.thumb')).toBeUndefined();
      return {...HEAD, bytesWritten: 4};
    },
    {check},
  );

  expect(check).toHaveBeenCalledWith({
    status: 200,
    headerNames: ['x-linefolio-api'],
    bytes: 4,
  });
  expect((await folder.open('a.thumb')).uri).toBe(
    'file:///documents/media/riley/a.thumb',
  );
  expect(await folder.read('a.thumb')).toHaveLength(4);
  expect([...(await folder.list())]).toEqual([['a.thumb', 4]]);
  expect(mkdir.mock.calls[0][1]).toEqual({NSURLIsExcludedFromBackupKey: true});
  expect((await openMediaFolder('blake').list()).size).toBe(0);

  await folder.remove(['a.thumb', 'never-there']);
  expect(mockDisk.size).toBe(0);
});

test.each([
  ['fails', () => Promise.reject(new Error('Timed out'))],
  ['ends early', () => ({...HEAD, bytesWritten: 2})],
  ['breaks off on iOS', options => options.resumable() ?? never()],
])('a download that %s leaves nothing', async (_, end) => {
  await expect(download(end)).rejects.toThrow();
  expect(mockDisk.size).toBe(0);
});

test('a reply that is turned down, or no longer wanted, is stopped', async () => {
  const check = () => {
    throw new Error('Not ours');
  };
  await expect(download(never, {check})).rejects.toThrow('Not ours');

  const stop = new AbortController();
  await expect(
    download(() => stop.abort() ?? never(), {signal: stop.signal}),
  ).rejects.toBeDefined();
  expect(stopDownload.mock.calls).toEqual([[7], [7]]);
  expect(mockDisk.size).toBe(0);
});
