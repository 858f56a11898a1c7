import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '../../../../models/order';
import type {OrderProblem} from '../../../../models/reason';
import {draftBlockers, rowMoves} from '../../../../rules/order-checks';
import {Notice} from '../../../components/Notice';
import {selectPriceList} from '../../../features/products/products.selectors';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector, useRecord} from '../../../hooks/useStore';
import {wordProblems, wordReason} from '../../../utils/problem-wording';

// The empty list and the bars toward the minimums say these, until Submit is refused.
const TOLD_ELSEWHERE: OrderProblem['code'][] = [
  'noRows',
  'belowMinimumAmount',
  'belowMinimumQty',
];

interface DraftNoticesProps {
  saved: Order;
  priced: Order;
  /** Submit was tapped and refused. */
  wasBlocked: boolean;
}

/** Why the server returned a draft, what has moved since it was saved, and what blocks Submit. */
export function DraftNotices({
  saved,
  priced,
  wasBlocked,
}: DraftNoticesProps): ReactElement {
  const {t} = useTranslation();
  const money = useMoney();
  const prices = useAppSelector(selectPriceList);
  const customer = useRecord('customers', saved.customerId);
  const returned = saved.returnReason
    ? wordReason(saved.returnReason, money)
    : [];
  const moves = wordProblems(
    rowMoves(prices, saved.lines, priced.lines),
    money,
  ).filter(move => !returned.includes(move));
  const blockers = draftBlockers(prices, priced, customer).filter(
    ({code}) => wasBlocked || !TOLD_ELSEWHERE.includes(code),
  );
  return (
    <>
      {returned.length > 0 && (
        <Notice
          accent="danger"
          title={t('orders.returnedTitle')}
          details={returned}
        />
      )}
      {moves.length > 0 && (
        <Notice
          accent="primary"
          title={t('editor.movedTitle')}
          details={moves}
        />
      )}
      {blockers.length > 0 && (
        <Notice
          accent={wasBlocked ? 'danger' : 'warning'}
          title={t(wasBlocked ? 'editor.notSubmitted' : 'editor.blockedTitle')}
          details={wordProblems(blockers, money)}
        />
      )}
    </>
  );
}
