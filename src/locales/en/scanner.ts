export const scanner = {
  title: 'Scanner',
  open: 'Scan',
  aim: 'Hold a barcode in the frame',
  readyTitle: 'Ready to scan',
  readyMessage: 'Each scan adds one unit, or one case.',
  lookUpMessage: 'No order is open, so a scan shows the product.',
  lastScan: 'Last scan',
  latestRows: 'Latest rows',
  added: 'Added',
  undone: 'Scan undone',
  unknown: 'No product for code',
  inactive: '{{name}} is no longer sold',
  code: 'Barcode or SKU',
  enter: 'Enter code',
  typeCode: 'Type a code',
  useCamera: 'Use camera',
  deleteDigit: 'Delete the last character',
  faults: {
    denied: 'The camera is not allowed',
    missing: 'No camera is available',
    failed: 'The camera stopped',
  },
  remedies: {
    denied:
      'Allow it in this device’s settings. Until then, type codes or use a handheld scanner.',
    missing: 'Type codes here, or use a handheld scanner.',
    failed:
      'Another app may be using it. Try again, type codes or use a handheld scanner.',
  },
};
