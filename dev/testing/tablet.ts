import type {Customer} from '../../models/customer';
import type {OrderType} from '../../models/order';
import type {Product} from '../../models/product';
import {withQuantity} from '../../rules/drafts';
import {editDraft, startDraft} from '../../src/features/orders/orders.thunks';
import {signIn} from '../../src/features/session/session.thunks';
import {synchronize} from '../../src/sync/synchronize';
import {
  type AppDispatch,
  type OpenStore,
  openStore,
  type RootState,
} from '../../store';
import {MemoryDevice} from '../stand-ins/memory-device';
import {type ApiClient, TEST_PASSWORD} from './api-client';

/** The app's real store and sync, with no screens and no timers, on a device in memory. */
export class Tablet {
  private constructor(
    readonly device: MemoryDevice,
    private opened: OpenStore,
  ) {}

  /** Signed in as this client's user, and not yet synced. */
  static async of(
    client: ApiClient,
    device: MemoryDevice = new MemoryDevice(client.endpoint.fetch),
  ): Promise<Tablet> {
    const tablet = new Tablet(device, await openStore(device));
    await tablet.signIn(client);
    return tablet;
  }

  get state(): RootState {
    return this.opened.store.getState();
  }

  get dispatch(): AppDispatch {
    return this.opened.store.dispatch;
  }

  async signIn({endpoint, user}: ApiClient): Promise<void> {
    await this.dispatch(
      signIn(endpoint.url, {email: user.email, password: TEST_PASSWORD}),
    );
    await this.restart();
  }

  /** Closes the app and opens it again from what is stored. */
  async restart(): Promise<void> {
    await this.opened.close();
    this.opened = await openStore(this.device);
  }

  sync(): Promise<boolean> {
    return this.dispatch(synchronize());
  }

  /** Resolves to the draft's id. */
  async writeDraft(
    customer: Customer,
    rows: readonly [Product, number][],
    type: OrderType = 'order',
  ): Promise<string> {
    const id = await this.dispatch(startDraft(type, customer));
    for (const [product, qty] of rows) {
      await this.dispatch(
        editDraft(id, draft => withQuantity(draft, product, qty)),
      );
    }
    return id;
  }
}
