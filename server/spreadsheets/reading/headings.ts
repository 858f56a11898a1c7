import {
  SHEET_COLUMNS,
  type SheetColumn,
  type SheetKind,
  sheetKindSchema,
} from '../../../models/spreadsheets';
import {fold} from '../../../rules/search';

/** What each column is also called, the likeliest first. */
const USUAL_NAMES: Record<SheetColumn, string> = {
  sku: 'variant sku, product sku, item sku, item no, item code, product code, product no, stock code, part no, style no, article no, internal reference, code, item id, product id, reference, ref, artikelnummer, varenummer, item',
  name: '',
  price:
    'wholesale price, wholesale, trade price, unit price, base price, variant price, regular price, sales price, selling price, list price, price each, net price, rate, preis, prix, precio, prijs, pris',
  line: 'product line, line name, category, categories, collection, product type, product category, product group, brand, type, vendor, kategorie, varetype',
  description:
    'long description, product description, item description, body html, details, short description, beschreibung',
  barcode:
    'variant barcode, upc, upc code, ean, ean code, ean 13, gtin, upc ean, isbn',
  casePack:
    'case qty, case size, units per case, pack qty, pack size, inner pack, order multiple, pack',
  stock:
    'stock qty, stock level, qty on hand, stock on hand, on hand, variant inventory qty, inventory qty, inventory, qty available, available, units in stock, in stock, qty, bestand',
  active: 'is active, enabled, published, status',
  accountNo:
    'acct no, account code, account id, customer no, customer code, customer id, cust no, client no, account, acct, kundennummer',
  minQty: 'minimum qty, from qty, break qty, qty break, minimum, min, qty',
  line1:
    'address line 1, address 1, billing address, street address, address, billing street, street, strasse',
  city: 'billing city, town, suburb, ort',
  region: 'state, billing state, province, state province, county',
  postalCode: 'zip, zip code, post code, zip postal code, billing zip, plz',
  country: 'billing country, country code, land',
  terms: 'payment terms, payment term',
  rep: 'rep email, sales rep email, sales rep, salesperson, representative',
  contactName: 'contact, contact person, primary contact, buyer',
  contactRole: 'contact title, job title, role, position',
  contactEmail: 'email, email address, main email',
  contactPhone: 'phone, phone no, telephone, main phone, tel, mobile',
  number: 'order no, order id, invoice no, order, invoice, document no',
  date: 'order date, invoice date, created at',
  qty: 'qty ordered, order qty, units, menge',
  percentOff: 'discount percent, percent discount, disc percent, discount',
  poNumber: 'po, purchase order, customer po',
  status: 'order status',
};

const NAMES_IN_KIND: Record<SheetKind, Partial<typeof USUAL_NAMES>> = {
  products: {
    name: 'product name, item name, title, product title, product, bezeichnung, varenavn, item',
  },
  customers: {
    name: 'customer name, company name, account name, business name, store name, company, customer, store, firma',
  },
  prices: {accountNo: 'customer', price: 'tier price'},
  orders: {accountNo: 'customer'},
  stock: {},
};

/** "Item #", "item_number" and "ITEM NO." are one heading. */
export const headingKey = (heading: string): string =>
  fold(heading.normalize('NFKC'))
    .replace(/\((\p{Sc}|[a-z]{3})\)/gu, '')
    .replace(/#|number|\b(nr|num)\b/g, 'no')
    .replace(/quantity/g, 'qty')
    .replace(/%/g, 'percent')
    .replace(/(price ?)?\p{Sc}/gu, 'price')
    .replace(/[^\p{L}\p{N}]/gu, '');

/** The keys of a column's headings, our own name first. */
export const usualKeys = (kind: SheetKind, column: SheetColumn): string[] =>
  [column, USUAL_NAMES[column], NAMES_IN_KIND[kind][column]]
    .join()
    .split(',')
    .map(headingKey)
    .filter(Boolean);

export const usualKeysOfKind = (kind: SheetKind): string[] =>
  SHEET_COLUMNS[kind].flatMap(column => usualKeys(kind, column));

const ALL_KEYS = new Set(sheetKindSchema.options.flatMap(usualKeysOfKind));

export const isUsualHeading = (heading: string): boolean =>
  ALL_KEYS.has(headingKey(heading));
