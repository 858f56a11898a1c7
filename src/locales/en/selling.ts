export const buyerView = {
  title: 'Buyer view',
  leave: 'Leave buyer view',
  isOn: 'Buyer view is on',
  hides: 'Sales figures, other customers and exact stock are hidden.',
  hiddenTitle: 'Hidden in buyer view',
  anotherCustomer: 'Another customer',
  customersHidden: 'Leave buyer view to choose from your customers.',
};

export const hints = {
  nextBreak: '{{more, number}} more and each costs {{price}}',
  cheaperInAll: 'Pay {{saving}} less: {{more, number}} more, each {{price}}',
  minimumOf: 'Minimum of {{name}}',
  met: 'Minimum met',
  toGo: '{{first}} to go',
  bothToGo: '{{first}} and {{second}} to go',
  units_one: '{{count}} unit',
  units_other: '{{count, number}} units',
  suggestFor: 'Suggest products of {{name}}',
  suggestions_zero: '{{standing}}. There is nothing to suggest.',
  suggestions: '{{standing}}. Any one of these closes it.',
  add: 'Add {{count, number}}',
};

export const reorder = {
  action: {order: 'Reorder', quote: 'Quote again'},
  last: 'Reorder {{label}}',
  copied: 'Copied from {{label}} at today’s prices',
  unchanged: 'Nothing has changed since.',
  productGone: '{{name}} no longer exists, and was left out.',
  productInactive: '{{name}} is no longer sold, and was left out.',
  showAll: 'Show all',
  noted: 'Got it',
  boughtBefore: 'Bought before',
  bought: 'Bought {{qty, number}} on {{day}}',
};

export const paste = {
  title: 'Paste a list',
  label: 'SKUs and quantities',
  hint: 'One product to a line, from an email or a spreadsheet. Barcodes work too.',
  tooLong: 'This is more than one order holds. Paste a part of it.',
  add: 'Add rows',
  added_one: '{{count}} product added',
  added_other: '{{count, number}} products added',
  rounded: 'Rounded up to whole cases: {{skus}}',
  left_one: '{{count}} line is left to fix',
  left_other: '{{count, number}} lines are left to fix',
  line: '“{{text}}”: {{fault}}',
  faults: {
    unknown: 'no product has this code.',
    inactive: 'no longer sold.',
    noQuantity: 'it needs a quantity.',
    ambiguous: 'unclear. Write one SKU, then x and the number of units.',
    notWhole: 'write a whole number, in digits only.',
    belowOne: 'a quantity is at least 1.',
    tooMany: 'that quantity is too large.',
  },
};

export const signature = {
  title: 'Signature',
  sign: 'Sign',
  signed: 'Signed',
  signedBy: 'Signed by {{name}}',
  pad: 'Sign here',
  name: 'Name of the signer',
  hint: 'A later change to the rows clears the signature.',
  save: 'Save signature',
  remove: 'Remove signature',
};
