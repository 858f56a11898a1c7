import {useCallback, useMemo, useState} from 'react';
import type {CatalogPage} from '../../../../models/catalog';
import type {Dimensions} from '../../../../models/media';

const LETTER_PAPER = 8.5 / 11;

export type OnMeasured = (imageUrl: string, size: Dimensions) => void;

/** Each page's width over its height. A page that does not state its size takes its image's once that has loaded. */
export function usePageShapes(
  pages: readonly CatalogPage[],
): [readonly number[], OnMeasured] {
  const [measured, setMeasured] = useState<Record<string, number>>({});
  const shapes = useMemo(
    () =>
      pages.map(({imageUrl, width, height}) =>
        width && height ? width / height : (measured[imageUrl] ?? LETTER_PAPER),
      ),
    [pages, measured],
  );
  const onMeasured = useCallback<OnMeasured>(
    (imageUrl, {width, height}) =>
      setMeasured(known =>
        known[imageUrl] ? known : {...known, [imageUrl]: width / height},
      ),
    [],
  );
  return [shapes, onMeasured];
}
