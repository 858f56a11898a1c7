const ITEMS_BETWEEN_BREAKS = 2000;

export const letTapsThrough = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve));

/** Goes through a list as long as the book, and lets taps in between. */
export async function unhurriedly<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  let count = 0;
  for (const item of items) {
    visit(item);
    if (++count % ITEMS_BETWEEN_BREAKS === 0) {
      await letTapsThrough();
    }
  }
}
