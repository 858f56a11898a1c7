import {v4 as uuid} from 'uuid';
import type {OfferProduct} from '../../../models/offer';

export interface BasketContent {
  /** Names exactly this content, so that sending it twice makes one quote and no edit is lost. */
  requestId: string;
  /** By product id. The name is for saying which product is no longer offered. */
  rows: Record<string, {qty: number; name: string}>;
  notes: string;
}

const EMPTY: BasketContent = {requestId: '', rows: {}, notes: ''};

/** One link's basket, kept in the browser across reloads and tabs. */
export class Basket {
  content = EMPTY;
  private readonly key: string;
  private readonly watchers = new Set<() => void>();

  constructor(shareId: string) {
    this.key = `linefolio-basket-${shareId}`;
    this.load();
    addEventListener('storage', ({key}) => key === this.key && this.load());
  }

  watch(watcher: () => void): () => void {
    this.watchers.add(watcher);
    return () => this.watchers.delete(watcher);
  }

  /** A quantity of 0 removes the row. */
  setQuantity({id, name}: OfferProduct, qty: number): void {
    const rows = {...this.content.rows, [id]: {qty, name}};
    if (qty === 0) {
      delete rows[id];
    }
    this.change({rows});
  }

  setNotes(notes: string): void {
    this.change({notes});
  }

  clear(): void {
    this.change(EMPTY);
  }

  private change(fields: Partial<BasketContent>): void {
    this.show({...this.content, ...fields, requestId: uuid()});
    try {
      localStorage.setItem(this.key, JSON.stringify(this.content));
    } catch {
      // A browser that refuses storage still has the basket while the page is open.
    }
  }

  private load(): void {
    try {
      this.show({
        ...EMPTY,
        ...JSON.parse(localStorage.getItem(this.key) ?? '{}'),
      });
    } catch {
      this.show(EMPTY);
    }
  }

  private show(content: BasketContent): void {
    this.content = content;
    this.watchers.forEach(watcher => watcher());
  }
}
