import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Ranked} from '../../../../models/dashboard';
import {createSearch} from '../../../../rules/search';
import {Button} from '../../../components/Button';
import {NoMatches} from '../../../components/EmptyState';
import {List} from '../../../components/List';
import {SearchField} from '../../../components/SearchField';
import {Sheet} from '../../../components/Sheet';
import {ChartCard} from './ChartCard';
import {RANKED_ROW_HEIGHT, RankedRow, type Ranking} from './RankedRow';

const ROWS_ON_CARD = 10;

const searchRanked = createSearch<Ranked>(row => [row.name]);

function RankingSheet({
  title,
  onClose,
  ...ranking
}: Ranking & {title: string; onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  function open(id: string): void {
    onClose();
    ranking.onOpen?.(id);
  }
  return (
    <Sheet title={title} onClose={onClose} holdsList>
      <View className="px-4 pb-1">
        <SearchField
          label={t('common.search')}
          value={query}
          onChange={setQuery}
        />
      </View>
      <List
        items={searchRanked(ranking.rows, query)}
        rowHeight={RANKED_ROW_HEIGHT}
        initialNumToRender={12}
        renderRow={row => <RankedRow {...ranking} row={row} onOpen={open} />}
        empty={<NoMatches />}
        contentContainerStyle={styles.rows}
      />
    </Sheet>
  );
}

interface RankingCardProps extends Ranking {
  title: string;
  /** There are more than `rows` holds. */
  isCut?: boolean;
}

/** The first ten of a ranking, and a way to the rest. */
export function RankingCard({
  title,
  isCut,
  ...ranking
}: RankingCardProps): ReactElement {
  const {t} = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const count = ranking.rows.length;
  return (
    <ChartCard title={title}>
      <View>
        {ranking.rows.slice(0, ROWS_ON_CARD).map(row => (
          <RankedRow key={row.id} {...ranking} row={row} nameLines={2} />
        ))}
      </View>
      {count > ROWS_ON_CARD && (
        <Button
          label={t(isCut ? 'home.showLargest' : 'home.showAll', {count})}
          kind="tinted"
          isSmall
          onPress={() => setShowsAll(true)}
        />
      )}
      {showsAll && (
        <RankingSheet
          {...ranking}
          title={title}
          onClose={() => setShowsAll(false)}
        />
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  rows: {paddingHorizontal: 16, paddingBottom: 16},
});
