export const catalogs = {
  title: 'Catalogs',
  search: 'Search catalogs',
  emptyTitle: 'No catalogs yet',
  emptyForRep:
    'Catalogs appear here once your manager adds them, and then work with no signal.',
  emptyForManager:
    'Make one from a PDF or from page images. Reps show it to buyers and order straight from its pages.',
  goneTitle: 'This catalog is not available',
  goneMessage:
    'It has no pages, or has been withdrawn. Go back and choose another.',
  pages_one: '{{count, number}} page',
  pages_other: '{{count, number}} pages',
  products_one: '{{count, number}} product',
  products_other: '{{count, number}} products',
  send: 'Send',
  manage: 'Edit catalogs',
  page: 'Page {{number}}',
  pageOf: '{{first}} of {{count}}',
  spreadOf: '{{first}}–{{last}} of {{count}}',
  strip: 'Pages',
  previous: 'Previous page',
  next: 'Next page',
  fullScreen: 'Full screen',
  leaveFullScreen: 'Leave full screen',
  hotspotOnOrder: '{{name}}, {{count, number}} on the order',
};

export const catalogEditor = {
  add: 'New catalog',
  details: 'Catalog details',
  titleField: 'Title',
  activeHint: 'Reps see a catalog when it is active and has pages.',
  preview: 'View as a rep',
  noPagesTitle: 'No pages yet',
  noPagesMessage:
    'Add a PDF, and every SKU in its text becomes a hotspot. Or add an image for each page.',
  addPages: 'Add pages',
  chooseFiles: 'Choose a PDF or page images',
  chooseFilesHint:
    'Files go in the order of their names. A catalog holds {{limit, number}} pages.',
  offlineMessage:
    'Pages are uploaded to the server. Everything else here works offline.',
  uploading: 'Uploading {{name}}',
  reading: 'Reading {{name}}',
  pagesSoFar: '{{pages}} and {{hotspots}} so far',
  added: 'Added {{pages}} with {{hotspots}}',
  noSkusFound:
    'No product’s SKU was found in the PDF’s text. Drag over a product to draw its hotspot.',
  failed: '{{name}} could not be added',
  skipFile: 'Skip this file',
  stop: 'Stop',
  stopTitle: 'Stop adding pages?',
  stopMessage: 'The pages added so far stay in the catalog.',
  goOn: 'Keep adding',
  checkHotspots:
    'Leaf through the pages, and adjust any hotspot that is not quite on its product.',
  tooLarge:
    'A catalog holds {{catalogPages, number}} pages and {{hotspotsPerCatalog, number}} hotspots, with {{hotspotsPerPage, number}} on a page. Split it into two catalogs.',
  moveEarlier: 'Move earlier',
  moveLater: 'Move later',
  moveTo: 'Move to…',
  moveTitle: 'Move page {{number}}',
  position: 'New page number',
  positionHint: 'From 1 to {{count, number}}. Page 1 is the cover.',
  move: 'Move',
  removePage: 'Remove page',
  hotspots_one: '{{count, number}} hotspot',
  hotspots_other: '{{count, number}} hotspots',
  drawHint:
    'Drag over a product to draw a hotspot. Drag a hotspot to move it, or a corner to resize it.',
  addHotspot: 'Add hotspot',
  chooseProduct: 'Which product?',
  changeProduct: 'Change product of {{name}}',
  deleteHotspot: 'Delete hotspot of {{name}}',
  notOnSale: 'Inactive, so hidden',
  missingProduct: 'Deleted product',
  noProductsTitle: 'No products yet',
  noProductsMessage:
    'Add or import products first, then link them to the page.',
};
