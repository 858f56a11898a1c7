/** What Linefolio takes at most. Past one of these the answer is a clear refusal. */
export const LIMITS = {
  orderRows: 2000,
  quantity: 999_999,
  changesPerPush: 500,
  requestBytes: 16 * 1024 * 1024,
  code: 80,
  name: 200,
  note: 4000,
  description: 20_000,
  shipAddresses: 500,
  confirmationContacts: 20,
  productImages: 30,
  imageMegabytes: 50,
  imageMegapixels: 120,
  /** For a video or a PDF. */
  uploadMegabytes: 500,
  promotionTargets: 20_000,
  catalogPages: 500,
  hotspotsPerCatalog: 15_000,
  hotspotsPerPage: 200,
} as const;
