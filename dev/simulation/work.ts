import type {Entity, RecordOf} from '../../models/entities';
import type {Order} from '../../models/order';
import {forCustomer, reprice, withQuantity} from '../../rules/drafts';
import {canConvert, isServerOwned} from '../../rules/order-status';
import {selectOrdersNewestFirst} from '../../src/features/orders/orders.selectors';
import {
  convertQuote,
  deleteDraft,
  editDraft,
  startDraft,
  submitDraft,
} from '../../src/features/orders/orders.thunks';
import {selectPriceList} from '../../src/features/products/products.selectors';
import {
  selectAll,
  selectRecord,
} from '../../src/features/records/records.selectors';
import {
  deleteRecords,
  saveRecord,
} from '../../src/features/records/records.thunks';
import {companyToday} from '../../src/features/session/clock';
import type {AppStore} from '../../store';
import {aCustomer, aPromotion, aTier} from '../testing/builders';
import type {World} from './world';

/** There is nothing on this device to do that to. */
export class NothingToDo extends Error {}

/** What people do in the app, through the thunks that its screens call. */
export class Work {
  constructor(
    private readonly world: World,
    private readonly store: AppStore,
  ) {}

  readonly selling = [
    () => this.writeAndSubmit(),
    () => this.writeAndSubmit(),
    () => this.write(),
    () => this.submit(this.aDraft().id),
    () => this.submit(this.aDraft().id),
    () => this.addRow(this.aDraft().id),
    () =>
      this.store.dispatch(
        editDraft(this.aDraft().id, draft =>
          forCustomer(draft, this.any('customers')),
        ),
      ),
    // Deleting an order that one knows was returned is a choice, not a loss, so nobody here does.
    () =>
      this.store.dispatch(
        deleteDraft(
          this.anOrder(it => it.status === 'draft' && !it.returnReason).id,
        ),
      ),
    () => this.store.dispatch(convertQuote(this.anOrder(canConvert).id)),
    () => this.change('contacts', {phone: this.price()}),
    () => this.change('customers', {name: `Shop ${this.price()}`}),
    () => this.addWalkUp(),
  ];

  readonly managing = [
    () => this.change('products', {basePrice: this.price()}),
    () => this.change('products', {basePrice: this.price()}),
    () => this.change('products', {active: this.world.random.chance(0.7)}),
    () => this.change('customers', {assignedRepId: this.aRepId()}),
    () => this.change('customers', {assignedRepId: this.aRepId()}),
    () => this.decide({assignedRepId: this.aRepId()}),
    () =>
      this.decide({
        status: this.world.random.pick(['accepted', 'rejected'] as const),
      }),
    () =>
      this.add(
        'priceTiers',
        aTier(this.any('products'), 12, this.price(), this.any('customers')),
      ),
    () =>
      this.add(
        'promotions',
        aPromotion([this.any('products')], '10', {
          customerIds: [this.any('customers').id],
        }),
      ),
    () =>
      this.remove(
        this.world.random.pick([
          'priceTiers',
          'promotions',
          'products',
          'contacts',
          'customers',
        ] as const),
      ),
  ];

  private pick<Item>(items: readonly Item[]): Item {
    if (items.length === 0) {
      throw new NothingToDo();
    }
    return this.world.random.pick(items);
  }

  private any = <E extends Entity>(entity: E): RecordOf<E> =>
    this.pick(selectAll[entity](this.store.getState()));

  private anOrder = (isWanted: (order: Order) => boolean): Order =>
    this.pick(selectOrdersNewestFirst(this.store.getState()).filter(isWanted));

  private aDraft = (): Order => this.anOrder(order => order.status === 'draft');

  private aRepId = (): string => this.pick(this.world.reps).id;

  private price = (): string => `${this.world.random.between(5, 15)}.00`;

  private add = <E extends Entity>(
    entity: E,
    record: RecordOf<E>,
  ): Promise<void> =>
    this.store.dispatch(
      saveRecord(entity, {...record, id: this.world.random.id()}),
    );

  private change = <E extends Entity>(
    entity: E,
    fields: Partial<RecordOf<E>>,
  ): Promise<void> =>
    this.store.dispatch(saveRecord(entity, {...this.any(entity), ...fields}));

  private remove = (entity: Entity): Promise<void> =>
    this.store.dispatch(deleteRecords(entity, [this.any(entity).id]));

  private decide = (fields: Partial<Order>): Promise<void> =>
    this.store.dispatch(
      saveRecord('orders', {
        ...this.anOrder(it => isServerOwned(it.status)),
        ...fields,
      }),
    );

  private addRow = (id: string): Promise<void> =>
    this.store.dispatch(
      editDraft(id, draft =>
        withQuantity(
          draft,
          this.any('products'),
          this.world.random.between(1, 30),
        ),
      ),
    );

  private async write(customer = this.any('customers')): Promise<string> {
    const id = await this.store.dispatch(
      startDraft(this.world.random.chance(0.3) ? 'quote' : 'order', customer),
    );
    await this.addRow(id);
    return id;
  }

  private async writeAndSubmit(): Promise<void> {
    await this.submit(await this.write());
  }

  private async addWalkUp(): Promise<void> {
    const customer = aCustomer({
      id: this.world.random.id(),
      accountNo: this.pick(['', '', 'A0']),
    });
    await this.store.dispatch(saveRecord('customers', customer));
    await this.submit(await this.write(customer));
  }

  private async submit(id: string): Promise<void> {
    const state = this.store.getState();
    const draft = selectRecord(state, 'orders', id) as Order;
    const attempt = {
      order: reprice(
        selectPriceList(state),
        this.store.dispatch(companyToday()),
        draft,
      ),
      hasSucceeded: false,
    };
    this.world.submits.push(attempt);
    attempt.hasSucceeded =
      (await this.store.dispatch(submitDraft(id))).length === 0;
  }
}
