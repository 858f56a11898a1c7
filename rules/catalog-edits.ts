import type {CatalogPage, Hotspot} from '../models/catalog';

export type PagesEdit = (pages: readonly CatalogPage[]) => CatalogPage[];

const without = <Item>(items: readonly Item[], index: number): Item[] =>
  items.filter((_, at) => at !== index);

export const removePage =
  (index: number): PagesEdit =>
  pages =>
    without(pages, index);

export const movePage =
  (from: number, to: number): PagesEdit =>
  pages => {
    const moved = [...pages];
    moved.splice(to, 0, ...moved.splice(from, 1));
    return moved;
  };

const editHotspots =
  (pageIndex: number, edit: (hotspots: Hotspot[]) => Hotspot[]): PagesEdit =>
  pages =>
    pages.map((page, at) =>
      at === pageIndex ? {...page, hotspots: edit(page.hotspots)} : page,
    );

/** An index past the last adds the hotspot. */
export const putHotspot = (
  pageIndex: number,
  index: number,
  hotspot: Hotspot,
): PagesEdit =>
  editHotspots(pageIndex, hotspots => [
    ...hotspots.slice(0, index),
    hotspot,
    ...hotspots.slice(index + 1),
  ]);

export const removeHotspot = (pageIndex: number, index: number): PagesEdit =>
  editHotspots(pageIndex, hotspots => without(hotspots, index));
