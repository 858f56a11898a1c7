import type {PriceTier} from '../../../models/product';
import {groupBy} from '../../../rules/collections';
import {
  loadCustomers,
  loadProducts,
  unknownCustomer,
  unknownProduct,
} from './directories';
import {freshIds} from './fresh-ids';
import {compare, contradiction, type Importer, isSound, skip} from './importer';

type Owner = Pick<PriceTier, 'productId' | 'customerId'>;

const ownerKey = ({productId, customerId}: Owner): string =>
  `${productId} ${customerId}`;

export const priceImporter: Importer = {
  filled: ['sku', 'minQty', 'price'],
  groupedBy: ['sku', 'accountNo'],

  async open(batch) {
    const {workspace, rows, tally} = batch;
    const productOf = await loadProducts(batch);
    const customerOf = await loadCustomers(batch);
    const newId = await freshIds(batch, 'priceTiers');
    const productIds = rows.map(({values}) => productOf(values.sku)?.id);
    const tiersByOwner = groupBy(
      await workspace.find('priceTiers', 'productId', productIds),
      ownerKey,
    );

    return async group => {
      const {sku, accountNo} = group[0].values;
      const product = productOf(sku);
      const customer = customerOf(accountNo);
      if (!product || (accountNo && !customer)) {
        return product ? unknownCustomer(accountNo) : unknownProduct(sku);
      }
      const owner = {productId: product.id, customerId: customer?.id};
      const titleOf = (minQty: number): (string | undefined)[] => [
        product.sku,
        product.name,
        customer?.name,
        `${minQty}+`,
      ];
      const unnamed = new Map(
        tiersByOwner.get(ownerKey(owner))?.map(tier => [tier.minQty, tier]),
      );

      const byQty = groupBy(group.filter(isSound), row =>
        String(row.values.minQty),
      );
      for (const repeats of byQty.values()) {
        const [row = group[0]] = repeats;
        const {minQty = 1, price = ''} = row.values;
        const stored = unnamed.get(minQty);
        unnamed.delete(minQty);
        const {differences} = compare(stored && {price: stored.unitPrice}, {
          price,
        });
        const problem = contradiction(
          `The SKU "${sku}" at ${minQty} or more`,
          repeats,
          ['price'],
        );
        if (problem) {
          skip(repeats, problem);
        } else if (differences.length === 0) {
          tally.countUnchanged();
        } else {
          await workspace.put('priceTiers', {
            ...owner,
            id: stored?.id ?? newId(),
            updatedAt: workspace.now,
            minQty,
            unitPrice: price,
          });
          tally.count(
            stored ? 'updated' : 'created',
            row,
            titleOf(minQty),
            differences,
          );
        }
      }

      // A skipped row must not cost the tier that it was meant to replace.
      const skippedQtys = group
        .filter(row => row.problem)
        .map(row => row.values.minQty);
      const isReplaced =
        group.some(isSound) && !skippedQtys.includes(undefined);
      for (const {id, minQty, unitPrice} of unnamed.values()) {
        if (isReplaced && !skippedQtys.includes(minQty)) {
          await workspace.remove({
            entity: 'priceTiers',
            id,
            deletedAt: workspace.now,
          });
          tally.count('removed', group[0], titleOf(minQty), [
            {column: 'price', to: unitPrice},
          ]);
        }
      }
    };
  },
};
