import type {StaticScreenProps} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '../../../models/order';
import type {
  OrderFilter,
  SheetFormat,
  SheetKind,
} from '../../../models/spreadsheets';
import type {RootState} from '../../../store';
import {Button} from '../../components/Button';
import {Card, Section} from '../../components/Card';
import {FootBar} from '../../components/FootBar';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Page} from '../../components/Page';
import {Row} from '../../components/Row';
import {Screen} from '../../components/shell/Screen';
import {selectAll} from '../../features/records/records.selectors';
import {useAttempt} from '../../hooks/useAttempt';
import {useAppSelector} from '../../hooks/useStore';
import {useToday} from '../../hooks/useToday';
import {useDownload} from './hooks/useDownload';
import {FormatChoice, KindChoice} from './components/Choices';
import {HandOverCard} from './components/HandOverCard';
import {OrderFilterFields} from './components/OrderFilterFields';
import {kindOf} from './kind-of';

const COUNTED = {
  products: 'products',
  prices: 'priceTiers',
  stock: 'products',
  customers: 'customers',
} as const;

function passes(order: Order, filter: OrderFilter): boolean {
  const {type, number, orderDate = ''} = order;
  const {
    status = order.status,
    repId = order.repId,
    from = orderDate,
    to = orderDate,
  } = filter;
  return (
    type === 'order' &&
    number !== undefined &&
    status === order.status &&
    repId === order.repId &&
    from <= orderDate &&
    orderDate <= to
  );
}

/** What the file will hold, as of the last sync. */
const countExported = (
  state: RootState,
  kind: SheetKind,
  filter: OrderFilter,
): number =>
  kind === 'orders'
    ? selectAll.orders(state).filter(order => passes(order, filter)).length
    : selectAll[COUNTED[kind]](state).length;

export function ExportScreen({
  route,
}: StaticScreenProps<{kind: SheetKind}>): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const download = useDownload();
  const kind = kindOf(route.params);
  const name = `${kind}-${useToday()}`;
  const [format, setFormat] = useState<SheetFormat>('xlsx');
  const [filter, setFilter] = useState<OrderFilter>({});
  const count = useAppSelector(state => countExported(state, kind, filter));
  return (
    <Screen title={t(`sheets.export.titles.${kind}`)}>
      <Page>
        <KindChoice kind={kind} />
        <OfflineNotice why={t('sheets.offlineMessage')} />
        <Card>
          <Row
            icon="file-export-outline"
            title={t(`sheets.export.counts.${kind}`, {count})}
            detail={t(`sheets.export.about.${kind}`)}
          />
        </Card>
        {kind === 'orders' && (
          <OrderFilterFields value={filter} onChange={setFilter} />
        )}
        <Section title={t('sheets.format')}>
          <FormatChoice value={format} onChange={setFormat} />
        </Section>
        {kind === 'orders' && (
          <Section title={t('sheets.handOver.daily')}>
            <HandOverCard />
          </Section>
        )}
      </Page>
      <FootBar>
        <Button
          label={t('sheets.export.download', {
            format: t(`sheets.formats.${format}`),
          })}
          icon="tray-arrow-down"
          onPress={() =>
            attempt(download({path: `/exports/${kind}`, name, format, filter}))
          }
        />
      </FootBar>
    </Screen>
  );
}
