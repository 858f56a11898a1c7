import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {OrderLine} from '../../../../models/order';
import type {Product} from '../../../../models/product';
import {nextPriceBreak} from '../../../../rules/hints';
import type {Sale} from '../../../../rules/price-list';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/theme.context';
import {selectPriceList} from '../../../features/products/products.selectors';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector} from '../../../hooks/useStore';
import {RADII, SIZES} from '../../../utils/theme';

interface BreakHintProps {
  product: Product;
  row: OrderLine;
  sale: Sale;
  onApply: (qty: number) => void;
}

/** A row's next price break, which one tap reaches. It is filled when more costs less in all. */
export function BreakHint(props: BreakHintProps): ReactElement | null {
  const {product, row, sale, onApply} = props;
  const {t} = useTranslation();
  const {colors} = useTheme();
  const money = useMoney();
  const prices = useAppSelector(selectPriceList);
  const next = nextPriceBreak(prices, product, row, sale);
  if (!next) {
    return null;
  }
  const {qty, more, unitPrice, saving} = next;
  const price = money(unitPrice);
  return (
    <Touchable
      onPress={() => onApply(qty)}
      style={[
        styles.hint,
        {backgroundColor: saving ? colors.primaryFill : colors.tint.primary},
      ]}>
      <Text variant="smallBold" tone={saving ? 'onFill' : 'primary'}>
        {saving
          ? t('hints.cheaperInAll', {more, price, saving: money(saving)})
          : t('hints.nextBreak', {more, price})}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    justifyContent: 'center',
    minHeight: SIZES.target,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.field,
  },
});
