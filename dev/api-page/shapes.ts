import {z} from 'zod';
import {addressSchema} from '../../models/address';
import {catalogPageSchema, hotspotSchema} from '../../models/catalog';
import {dashboardSchema} from '../../models/dashboard';
import {orderLineSchema} from '../../models/order';
import {reasonSchema} from '../../models/reason';
import {linkedShareSchema} from '../../models/share';
import {exportBatchSchema} from '../../models/spreadsheets';
import {userSchema} from '../../models/user';

type Shape = z.core.JSONSchema.JSONSchema;

/** Parts that the page gives once, and then calls by name. */
export const NAMED_PARTS = {
  Address: addressSchema,
  OrderLine: orderLineSchema,
  CatalogPage: catalogPageSchema,
  Hotspot: hotspotSchema,
  Reason: reasonSchema,
  Dashboard: dashboardSchema,
  ExportBatch: exportBatchSchema,
};

const FORMATS: Partial<Record<string, string>> = {
  uuid: 'Id',
  date: 'Day',
  'date-time': 'Time',
  amount: 'Amount',
  unitPrice: 'Price',
  percent: 'Percent',
  email: 'Email',
};

const shapeOf = (schema: z.ZodType): Shape =>
  z.toJSONSchema(schema, {io: 'input', unrepresentable: 'any'});

const NAMES = new Map(
  Object.entries({
    ...NAMED_PARTS,
    User: userSchema,
    'Share & {url: string}': linkedShareSchema,
  }).map(([name, schema]) => [
    JSON.stringify(shapeOf(schema).properties),
    name,
  ]),
);

const choicesOf = (shape: Shape): Shape[] =>
  (shape.anyOf ?? shape.oneOf ?? [shape]).filter(({type}) => type !== 'null');

function remarkOn(shape: Shape): string {
  const [{minLength = 0, maxLength, maxItems, minimum, maximum} = {}] =
    choicesOf(shape);
  const hasRange = maximum !== undefined && maximum < Number.MAX_SAFE_INTEGER;
  const remarks = [
    minLength > 1 && `at least ${minLength}`,
    (maxLength ?? maxItems) && `up to ${maxLength ?? maxItems}`,
    hasRange && `${minimum} to ${maximum}`,
    shape.default &&
      typeof shape.default !== 'object' &&
      `default ${shape.default}`,
  ].filter(Boolean);
  return remarks.length > 0 ? ` // ${remarks.join(', ')}` : '';
}

function fieldsOf({properties = {}, required}: Shape): string {
  const fields = Object.entries(properties as Record<string, Shape>).map(
    ([name, field]) =>
      `${name}${required?.includes(name) ? '' : '?'}: ${describe(field)};${remarkOn(field)}`,
  );
  const gap = fields.some(field => field.includes('//')) ? '\n' : '';
  return ['{', ...fields, '}'].join(gap);
}

function describe(shape: Shape): string {
  const values = 'const' in shape ? [shape.const] : shape.enum;
  if (values) {
    return values.map(value => JSON.stringify(value)).join(' | ');
  }
  if (shape.anyOf ?? shape.oneOf) {
    return choicesOf(shape).map(describe).join(' | ');
  }
  switch (shape.type) {
    case 'object':
      return shape.properties
        ? (NAMES.get(JSON.stringify(shape.properties)) ?? fieldsOf(shape))
        : `Record<string, ${describe(shape.additionalProperties as Shape)}>`;
    case 'array':
      return `(${describe(shape.items as Shape)})[]`;
    case 'string':
      return FORMATS[shape.format ?? ''] ?? 'string';
    default:
      return [shape.type].flat().find(type => type !== 'null') ?? 'unknown';
  }
}

/** A schema in TypeScript's notation. */
export const typeOf = (schema: z.ZodType): string => describe(shapeOf(schema));

/** The same, written out even if it has a name. */
export const definitionOf = (name: string, schema: z.ZodType): string =>
  `type ${name} = ${fieldsOf(shapeOf(schema))};`;
