import {sql} from 'kysely';
import type {
  CurrentFigures,
  CurrentQuery,
  Dashboard,
  DashboardQuery,
  Period,
} from '../../models/dashboard';
import {isManager, type Viewer} from '../../rules/access';
import {dayIn} from '../../rules/calendar';
import {distinct} from '../../rules/collections';
import {sumAmounts} from '../../rules/money';
import {
  firstMonthOf,
  monthOf,
  monthsOf,
  periodsBefore,
  trendMonths,
} from '../../rules/periods';
import type {Database} from '../database/connection';
import {recordReader} from '../database/read-records';
import {readCompany} from '../records/read-one';
import {forbidden, notFound} from '../refusal';
import type {Services} from '../services';
import {salesVersion} from './sales-facts';
import {
  type MonthSold,
  rankCustomersAndReps,
  rankProducts,
  salesByMonth,
} from './sales-queries';

/** The sales of one moment, so that a reply's figures agree with each other. */
interface Sales {
  database: Database;
  asOf: string;
  presentMonth: string;
}

function readSales<Value>(
  services: Services,
  work: (sales: Sales) => Promise<Value>,
): Promise<Value> {
  const now = services.clock();
  return services.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async database => {
      // A year's sums fit in this much memory, and compiling them takes longer than they do.
      await sql`
        select set_config('work_mem', '64MB', true), set_config('jit', 'off', true)
      `.execute(database);
      const company = await readCompany(recordReader(database));
      const presentMonth = monthOf(dayIn(company.timeZone, now));
      return work({database, asOf: now.toISOString(), presentMonth});
    });
}

async function countPeriod(
  {database, asOf, presentMonth}: Sales,
  {period, on, repId, mostCustomers}: DashboardQuery,
): Promise<Dashboard> {
  const firstMonth = firstMonthOf(period, on ? monthOf(on) : presentMonth);
  const months = monthsOf(period, firstMonth);
  const previous = monthsOf(period, periodsBefore(period, firstMonth, 1));
  const trend = trendMonths(period, firstMonth, presentMonth);
  const sold = await salesByMonth(database, {
    repId,
    months: distinct([...months, ...previous, ...trend]).sort(),
  });
  const soldIn = (some: string[]): MonthSold[] =>
    sold.filter(({month}) => some.includes(month));
  const totalOf = (some: string[]): string =>
    sumAmounts(soldIn(some).map(({amount}) => amount));
  const scope = {repId, months};
  const buyers = await rankCustomersAndReps(database, scope, mostCustomers);
  return {
    asOf,
    firstMonth,
    total: totalOf(months),
    previousTotal: totalOf(previous),
    orderCount: soldIn(months).reduce((sum, it) => sum + it.orderCount, 0),
    ...(await rankProducts(database, scope)),
    ...buyers,
    byRep: repId ? undefined : buyers.byRep,
    trend: trend.map(month => ({month, amount: totalOf([month])})),
  };
}

/** Nothing for the whole company. */
function whoseSales(viewer: Viewer, askedId?: string): string | undefined {
  if (isManager(viewer)) {
    return askedId;
  }
  if (askedId && askedId !== viewer.id) {
    throw forbidden('Only a manager can see another rep’s sales.');
  }
  return viewer.id;
}

export function readDashboard(
  services: Services,
  viewer: Viewer,
  query: DashboardQuery,
): Promise<Dashboard> {
  const repId = whoseSales(viewer, query.repId);
  return readSales(services, async sales => {
    if (repId && repId !== viewer.id) {
      const [rep] = await recordReader(sales.database).get('users', [repId]);
      if (!rep) {
        throw notFound('There is no such rep.');
      }
    }
    return countPeriod(sales, {...query, repId});
  });
}

/** Counts nothing if the caller's figures still hold, which at most syncs they do. */
export function readCurrentFigures(
  services: Services,
  viewer: Viewer,
  {known, mostCustomers}: CurrentQuery,
): Promise<CurrentFigures> {
  const repId = whoseSales(viewer);
  return readSales(services, async sales => {
    const {database, asOf, presentMonth} = sales;
    const version = [
      viewer.role,
      presentMonth,
      await salesVersion(database, repId),
    ].join('.');
    if (version === known) {
      return {asOf, version};
    }
    const count = (period: Period): Promise<Dashboard> =>
      countPeriod(sales, {period, repId, mostCustomers});
    const periods = {
      month: await count('month'),
      quarter: await count('quarter'),
      year: await count('year'),
    };
    return {asOf, version, periods};
  });
}
