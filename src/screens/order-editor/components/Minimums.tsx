import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Order} from '../../../../models/order';
import {minimumProgress} from '../../../../rules/hints';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {selectPriceList} from '../../../features/products/products.selectors';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector} from '../../../hooks/useStore';
import {SIZES} from '../../../utils/theme';
import {wordShortfalls} from '../word-shortfalls';
import {SuggestionsSheet} from './SuggestionsSheet';

const SHOWN_AT_FIRST = 2;

interface MinimumBarProps {
  lineId: string;
  name: string;
  share: number;
  standing: string;
  /** Left out once the minimum is met. */
  onSuggest?: (lineId: string) => void;
}

const MinimumBar = memo(function Bar(props: MinimumBarProps): ReactElement {
  const {lineId, name, share, standing, onSuggest} = props;
  const {t} = useTranslation();
  const accent = onSuggest ? 'warning' : 'success';
  return (
    <View className="flex-row items-center pl-4">
      <View className="flex-1 gap-1 py-1">
        <View className="flex-row gap-2">
          <Text variant="smallBold" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          <Text
            variant="smallBold"
            tone={accent}
            isFigure
            style={styles.standing}>
            {standing}
          </Text>
        </View>
        <ProgressBar
          label={t('hints.minimumOf', {name})}
          share={share}
          accent={accent}
        />
      </View>
      {onSuggest ? (
        <Touchable
          aria-label={t('hints.suggestFor', {name})}
          onPress={() => onSuggest(lineId)}
          style={styles.end}>
          <Text variant="smallBold" tone="primary">
            {t('hints.suggest')}
          </Text>
        </Touchable>
      ) : (
        <View style={styles.end}>
          <Icon name="check-circle" tone="success" />
        </View>
      )}
    </View>
  );
});

/** A bar toward each product line's minimum. Of many, those that are short come first. */
export function Minimums({draft}: {draft: Order}): ReactElement | null {
  const {t} = useTranslation();
  const money = useMoney();
  const all = minimumProgress(useAppSelector(selectPriceList), draft.lines);
  const [showsAll, setShowsAll] = useState(false);
  const [askedId, setAskedId] = useState<string>();
  if (all.length === 0) {
    return null;
  }
  const short = all.filter(group => group.shortfalls.length > 0);
  const asked = all.find(group => group.line.id === askedId);
  const areMany = all.length > SHOWN_AT_FIRST + 1;
  const shown =
    areMany && !showsAll
      ? [...new Set([...short, ...all])].slice(0, SHOWN_AT_FIRST)
      : all;
  return (
    <Card className="py-1">
      {shown.map(({line, share, shortfalls}) => (
        <MinimumBar
          key={line.id}
          lineId={line.id}
          name={line.name}
          share={share}
          standing={wordShortfalls(shortfalls, money)}
          onSuggest={shortfalls.length > 0 ? setAskedId : undefined}
        />
      ))}
      {areMany && (
        <Button
          label={
            showsAll
              ? t('hints.fewerMinimums')
              : t('hints.allMinimums', {all: all.length, count: short.length})
          }
          kind="plain"
          isSmall
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
      {asked && (
        <SuggestionsSheet
          draft={draft}
          group={asked}
          onClose={() => setAskedId(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  standing: {maxWidth: '70%'},
  end: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 84,
    minHeight: SIZES.target,
  },
});
