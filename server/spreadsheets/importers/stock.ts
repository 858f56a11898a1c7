import {loadProducts, unknownProduct} from './directories';
import {compare, contradiction, type Importer, isSound} from './importer';

export const stockImporter: Importer = {
  filled: ['sku', 'stock'],
  groupedBy: ['sku'],

  async open(batch) {
    const {workspace, tally} = batch;
    const productOf = await loadProducts(batch);
    return async group => {
      const {sku} = group[0].values;
      const product = productOf(sku);
      if (!product) {
        return unknownProduct(sku);
      }
      const sound = group.filter(isSound);
      const [row] = sound;
      const problem = contradiction(`The SKU "${sku}"`, sound, ['stock']);
      if (!row || problem) {
        return problem;
      }
      const {changes, differences} = compare(
        {stock: product.stockQty},
        {stock: row.values.stock},
      );
      if (changes.stock === undefined) {
        return tally.countUnchanged();
      }
      await workspace.put('products', {
        ...product,
        stockQty: changes.stock,
        updatedAt: workspace.now,
      });
      tally.count('updated', row, [product.sku, product.name], differences);
    };
  },
};
