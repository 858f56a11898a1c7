import {readFile, writeFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import {gunzip, gzip} from 'node:zlib';

/** GeoNames' codes from the country down: `US`, `US.TX`, `US.TX.453`. */
export type Area = string;

export const isWithin = (area: Area, wider: Area): boolean =>
  area === wider || area.startsWith(`${wider}.`);

/** What the gazetteer holds under each kind of name. */
export interface Entries {
  country: Area;
  /** A state, province or county. A county has its extent: south, west, north, east. */
  region: [area: Area, extent?: [number, number, number, number]];
  /** `weight` says how likely the name is to mean this town. */
  town: [area: Area, lat: number, lng: number, weight: number];
  /** The main town of the postal codes that start alike, under a key such as `GB.TW`. */
  hub: [lat: number, lng: number];
  postal: [area: Area, lat: number, lng: number];
}

export type Gazetteer = <Kind extends keyof Entries>(
  kind: Kind,
  key: string,
) => Entries[Kind][];

// The build copies it to beside the server's bundle.
const FILE = new URL('./gazetteer.gz', import.meta.url);
const NEWLINE = 0x0a;

const headOf = (kind: string, key: string): string => `${kind[0]}${key}\t`;

/** The rest of the line that starts with `head`, by binary search. */
function findLine(lines: Buffer, head: Buffer): string | undefined {
  let [low, high] = [0, lines.length];
  while (low < high) {
    const end = lines.indexOf(NEWLINE, Math.floor((low + high) / 2));
    const start = lines.lastIndexOf(NEWLINE, end - 1) + 1;
    const order = head.compare(
      lines,
      start,
      Math.min(start + head.length, end),
    );
    if (order === 0) {
      return lines.toString('utf8', start + head.length, end);
    }
    [low, high] = order < 0 ? [low, start] : [end + 1, high];
  }
  return undefined;
}

/**
 * The file is sorted lines, unpacked off the main thread and searched as they
 * are. As objects, they would take seconds to load and hundreds of megabytes.
 */
export async function readGazetteer(): Promise<Gazetteer> {
  const lines = await promisify(gunzip)(await readFile(FILE), {
    chunkSize: 32 * 2 ** 20,
  });
  return (kind, key) =>
    JSON.parse(`[${findLine(lines, Buffer.from(headOf(kind, key))) ?? ''}]`);
}

export async function writeGazetteer(tables: {
  [Kind in keyof Entries]: Map<string, Entries[Kind][]>;
}): Promise<void> {
  const lines = Object.entries(tables).flatMap(([kind, table]) =>
    [...table].map(([key, entries]) =>
      Buffer.from(
        `${headOf(kind, key)}${JSON.stringify(entries).slice(1, -1)}\n`,
      ),
    ),
  );
  const sorted = Buffer.concat(lines.sort(Buffer.compare));
  await writeFile(FILE, await promisify(gzip)(sorted, {level: 9}));
}
