import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Order} from '../../../../models/order';
import {type MinimumProgress, minimumProgress} from '../../../../rules/hints';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {selectPriceList} from '../../../features/products/products.selectors';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector} from '../../../hooks/useStore';
import {wordShortfalls} from '../word-shortfalls';
import {SuggestionsSheet} from './SuggestionsSheet';

interface MinimumBarProps {
  group: MinimumProgress;
  onSuggest: (lineId: string) => void;
}

const isShort = (group: MinimumProgress): boolean =>
  group.shortfalls.length > 0;

const MinimumBar = memo(
  function Bar({group, onSuggest}: MinimumBarProps): ReactElement {
    const {t} = useTranslation();
    const money = useMoney();
    const {id, name} = group.line;
    const accent = isShort(group) ? 'warning' : 'success';
    return (
      <Card style={styles.tile}>
        <View className="grow pb-1 pr-2">
          <Text variant="smallBold" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="smallBold" tone={accent} className="pb-1">
            {wordShortfalls(group.shortfalls, money)}
          </Text>
          <ProgressBar
            label={t('hints.minimumOf', {name})}
            share={group.share}
            accent={accent}
          />
        </View>
        {isShort(group) && (
          <IconButton
            label={t('hints.suggestFor', {name})}
            icon="lightbulb-on-outline"
            kind="tinted"
            onPress={() => onSuggest(id)}
          />
        )}
      </Card>
    );
  },
  ({group: a}, {group: b}) =>
    a.line === b.line && a.qty === b.qty && a.subtotal === b.subtotal,
);

/** A bar toward each product line's minimum, the short ones first. It stays one strip high however many there are. */
export function Minimums({draft}: {draft: Order}): ReactElement | null {
  const groups = minimumProgress(
    useAppSelector(selectPriceList),
    draft.lines,
  ).sort((a, b) => Number(isShort(b)) - Number(isShort(a)));
  const [askedId, setAskedId] = useState<string>();
  const asked = groups.find(group => group.line.id === askedId);
  return groups.length > 0 ? (
    <>
      <ScrollView
        horizontal
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}>
        {groups.map(group => (
          <MinimumBar
            key={group.line.id}
            group={group}
            onSuggest={setAskedId}
          />
        ))}
      </ScrollView>
      {asked && (
        <SuggestionsSheet
          draft={draft}
          group={asked}
          onClose={() => setAskedId(undefined)}
        />
      )}
    </>
  ) : null;
}

const styles = StyleSheet.create({
  strip: {flexGrow: 1, gap: 8},
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 5,
    paddingLeft: 14,
  },
  name: {maxWidth: 240},
});
