import {strFromU8, strToU8, type Unzipped} from 'fflate';

type Show = (value: number) => string;

const BUILT_IN_FORMATS: Record<string, string> = {9: '0%', 10: '0.00%'};

const attribute = (tag: string, name: string): string =>
  new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1] ?? '';

function showerOf(format: string): Show | undefined {
  const pattern = format.replace(/\\-/g, '-');
  if (/^0(\.0+)? ?%$/.test(pattern)) {
    return value => `${Number((value * 100).toPrecision(15))}%`;
  }
  if (/^0[0-]*0$/.test(pattern)) {
    return value => {
      const digits = [...String(value)];
      const filled = [...pattern]
        .reverse()
        .map(sign => (sign === '0' ? (digits.pop() ?? sign) : sign));
      return [...digits, ...filled.reverse()].join('');
    };
  }
  return undefined;
}

function showersByStyle(styles: string): (Show | undefined)[] {
  const formats = {...BUILT_IN_FORMATS};
  for (const [tag] of styles.matchAll(/<numFmt [^>]*>/g)) {
    formats[attribute(tag, 'numFmtId')] = attribute(tag, 'formatCode');
  }
  const cellStyles = /<cellXfs.*<\/cellXfs>/s.exec(styles)?.[0] ?? '';
  return [...cellStyles.matchAll(/<xf\b[^>]*>/g)].map(([tag]) =>
    showerOf(formats[attribute(tag, 'numFmtId')] ?? ''),
  );
}

/**
 * Turns into text the cells that mean what they show and not what they hold:
 * 417 shown as 00417, 0.15 shown as 15%, and errors such as #N/A. The workbook
 * reader knows no formats, and takes an error for an empty cell.
 */
export function withShownCells(parts: Unzipped): Unzipped {
  const showers = showersByStyle(
    strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()),
  );

  function rewrite(cell: string, tag: string, value: string): string {
    const type = attribute(tag, 't') || 'n';
    const show = type === 'n' && showers[Number(attribute(tag, 's'))];
    return show || type === 'e'
      ? `<c r="${attribute(tag, 'r')}" t="str"><v>${show ? show(Number(value)) : value}</v>`
      : cell;
  }

  const valueCell =
    /<c( [^>]*[^/])>(?:<f[^>]*>(?:[^<]*<\/f>)?)?<v>([^<]+)<\/v>/g;
  const rewritten = {...parts};
  for (const [path, bytes] of Object.entries(parts)) {
    const xml = path.startsWith('xl/worksheets/') ? strFromU8(bytes) : '';
    if (xml && (showers.some(Boolean) || xml.includes(' t="e"'))) {
      rewritten[path] = strToU8(xml.replace(valueCell, rewrite));
    }
  }
  return rewritten;
}
