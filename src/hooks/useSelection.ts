import {useState} from 'react';

type Items = readonly {id: string}[];

export interface Selection {
  ids: ReadonlySet<string>;
  hasAll: (items: Items) => boolean;
  /** Selects them all, or if they all are, none of them. */
  toggle: (items: Items) => void;
  clear: () => void;
}

export function useSelection(initialIds?: readonly string[]): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>(
    () => new Set(initialIds),
  );
  const hasAll = (items: Items): boolean =>
    items.length > 0 && items.every(({id}) => ids.has(id));

  function toggle(items: Items): void {
    const next = new Set(ids);
    const change = hasAll(items) ? 'delete' : 'add';
    items.forEach(({id}) => next[change](id));
    setIds(next);
  }

  return {ids, hasAll, toggle, clear: () => setIds(new Set())};
}
