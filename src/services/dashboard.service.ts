import type {CurrentFigures, Dashboard, Period} from '../../models/dashboard';
import {serverApi} from '.';
import type {Http} from './http.service';

/** Keeps the three periods that a device stores to about 150 KB. */
const FEW_CUSTOMERS = 'mostCustomers=500';

export const fetchCurrentFigures = (
  http: Http,
  knownVersion: string = '',
): Promise<CurrentFigures> =>
  http.json({
    path: `/dashboard/current?${FEW_CUSTOMERS}&known=${knownVersion}`,
  });

export interface FiguresWanted {
  period: Period;
  firstMonth: string;
  repId?: string;
}

const pathOf = ({period, firstMonth, repId}: FiguresWanted): string =>
  `/dashboard?${FEW_CUSTOMERS}&period=${period}&on=${firstMonth}-01` +
  (repId ? `&repId=${repId}` : '');

export const {useDashboardQuery} = serverApi.injectEndpoints({
  endpoints: build => ({
    /** Asks again when `version` changes, and meanwhile keeps what it has. */
    dashboard: build.query<Dashboard, FiguresWanted & {version?: string}>({
      query: wanted => ({path: pathOf(wanted)}),
      serializeQueryArgs: ({queryArgs}) => pathOf(queryArgs),
      forceRefetch: ({currentArg, previousArg}) =>
        currentArg?.version !== previousArg?.version,
    }),
  }),
});
