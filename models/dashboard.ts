import {z} from 'zod';
import {day, id} from './fields';

export const PERIODS = ['month', 'quarter', 'year'] as const;
export type Period = (typeof PERIODS)[number];

/** Cuts `byCustomer` to its largest. */
const mostCustomers = z.coerce.number().int().min(1).max(1_000_000).optional();

export const dashboardQuerySchema = z.object({
  period: z.enum(PERIODS).default('month'),
  /** Picks the period that holds this day. Today, if left out. */
  on: day.optional(),
  repId: id.optional(),
  mostCustomers,
});
export type DashboardQuery = z.infer<typeof dashboardQuerySchema>;

const rankedSchema = z.object({
  id: z.string(),
  name: z.string(),
  amount: z.string(),
});
export type Ranked = z.infer<typeof rankedSchema>;

const monthlySchema = z.object({month: z.string(), amount: z.string()});
export type Monthly = z.infer<typeof monthlySchema>;

export const dashboardSchema = z.object({
  asOf: z.string(),
  /** The period's first month, `YYYY-MM`. */
  firstMonth: z.string(),
  total: z.string(),
  previousTotal: z.string(),
  orderCount: z.number(),
  customerCount: z.number(),
  topLines: z.array(rankedSchema),
  topItems: z.array(rankedSchema),
  byCustomer: z.array(rankedSchema),
  /** Only in the whole company's figures. */
  byRep: z.array(rankedSchema).optional(),
  trend: z.array(monthlySchema),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const currentQuerySchema = z.object({
  /** The `version` of the figures that the caller has. */
  known: z.string().optional(),
  mostCustomers,
});
export type CurrentQuery = z.infer<typeof currentQuerySchema>;

export const currentFiguresSchema = z.object({
  asOf: z.string(),
  version: z.string(),
  /** Left out while the caller's version still holds. */
  periods: z.record(z.enum(PERIODS), dashboardSchema).optional(),
});
export type CurrentFigures = z.infer<typeof currentFiguresSchema>;
