import type {Product} from '../../../../models/product';

export const describeProduct = ({
  name,
  sku,
}: Product): {title: string; detail: string} => ({title: name, detail: sku});
