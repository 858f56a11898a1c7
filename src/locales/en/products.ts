export const products = {
  title: 'Products',
  detailTitle: 'Product',
  search: 'Search name, SKU or barcode',
  allLines: 'All lines',
  lineFilter: 'Product line',
  emptyTitle: 'No products yet',
  emptyMessage:
    'Products appear here once a manager has added them and this device has synced.',
  emptyForManager:
    'Every product belongs to a product line, such as a brand or a collection.',
  addFirstLine: 'Create your first product line',
  addProducts: 'Add products',
  showGrid: 'Show pictures',
  showList: 'Show a list',
  goneTitle: 'This product is not here',
  goneMessage:
    'It may have been deleted, or this device has not synced it yet.',
  each: '{{price}} each',
  caseOf: 'Case of {{count, number}}',
  soldSingly: 'Sold singly',
  percentOff: '{{percent}}% off',
  stock: {
    in: '{{count, number}} in stock',
    low: '{{count, number}} left',
    out: 'Out of stock',
  },
  roughStock: {in: 'In stock', low: 'Low stock', out: 'Out of stock'},
  stockTitle: 'Stock',
  stockAsOf: 'As of the last sync, {{when}}',
  noLongerSold: 'This product is no longer sold.',
  barcode: 'Barcode',
  prices: 'Price tiers',
  pricesFor: 'Prices for {{name}}',
  fromQty: '{{count, number}}+',
  customerPrice: 'Customer price',
  promotions: 'Promotions',
  until: 'Until {{day}}',
  someCustomers: 'Selected customers',
  addToOrder: 'Add to order',
  wouldMake: 'Makes {{qty, number}} at {{price}}: {{total}}',
  wouldMakeLess:
    'Makes {{qty, number}} at {{price}}, {{percent}}% off: {{total}}',
  added: '{{name}}: {{count, number}} on the order',
  onOrder: '{{count, number}} on the order',
};

export const quantity = {
  of: 'Quantity of {{name}}',
  more: 'Add {{name}}',
  fewer: 'Fewer {{name}}',
  notWhole: 'A quantity is a whole number, such as 12.',
  belowOne: 'A quantity is at least 1.',
  tooMany: 'A quantity is at most {{most, number}}.',
  refused: '“{{typed}}” was not taken. {{fault}}',
  rounded:
    'Rounded up from {{from, number}} to {{qty, number}}: sold in cases of {{casePack, number}}.',
};
