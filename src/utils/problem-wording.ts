import type {OrderProblem, Reason} from '../../models/reason';
import {compareDecimals} from '../../rules/money';
import {i18n} from '../locales';
import {formatDay} from './format';

const MOST_LISTED = 12;

type Money = (decimal: string) => string;

export function wordProblem(problem: OrderProblem, money: Money): string {
  const {t} = i18n;
  switch (problem.code) {
    case 'productGone':
      return t('problems.productGone', {
        name: problem.name || t('problems.unnamedProduct'),
      });
    case 'priceChanged': {
      const {name, oldPrice, newPrice, oldTotal, newTotal} = problem;
      return compareDecimals(oldPrice, newPrice) === 0
        ? t('problems.discountChanged', {
            name,
            oldTotal: money(oldTotal),
            newTotal: money(newTotal),
          })
        : t('problems.priceChanged', {
            name,
            oldPrice: money(oldPrice),
            newPrice: money(newPrice),
          });
    }
    case 'belowMinimumAmount': {
      const {name, shortfall, minimum} = problem;
      return t('problems.belowMinimumAmount', {
        name,
        shortfall: money(shortfall),
        minimum: money(minimum),
      });
    }
    case 'wrongTotal':
      return t('problems.wrongTotal', {
        oldTotal: money(problem.oldTotal),
        newTotal: money(problem.newTotal),
      });
    case 'dateOutOfRange':
      return t('problems.dateOutOfRange', {day: formatDay(problem.orderDate)});
    default:
      return t(`problems.${problem.code}`, problem);
  }
}

export function wordFirstFew<Item>(
  items: readonly Item[],
  word: (item: Item) => string,
): string[] {
  const sentences = items.slice(0, MOST_LISTED).map(word);
  const count = items.length - MOST_LISTED;
  return count > 0
    ? [...sentences, i18n.t('editor.moreProblems', {count})]
    : sentences;
}

export const wordProblems = (
  problems: readonly OrderProblem[],
  money: Money,
): string[] => wordFirstFew(problems, problem => wordProblem(problem, money));

export const wordReason = (
  {problems, message}: Reason,
  money: Money,
): string[] => (problems ? wordProblems(problems, money) : [message]);
