import {useIsFocused} from '@react-navigation/native';
import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {shortReference} from '../../../../rules/order-numbers';
import type {RootState} from '../../../../store';
import {Button, IconButton} from '../../../components/Button';
import {Chips, type Choice} from '../../../components/Chips';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/theme.context';
import {selectMayShowCustomer} from '../../../features/orders/buyer-view';
import {draftChosen} from '../../../features/orders/current-order.slice';
import {
  selectCustomerNameOf,
  selectOpenDrafts,
} from '../../../features/orders/orders.selectors';
import {useCurrentDraftId} from '../../../hooks/useCurrentOrder';
import {useLayout} from '../../../hooks/useLayout';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {NewDraftSheet} from './NewDraftSheet';

function selectChoices(state: RootState): Choice<string>[] {
  const drafts = selectOpenDrafts(state).filter(draft =>
    selectMayShowCustomer(state, draft.customerId),
  );
  return drafts.map(draft => {
    const name = selectCustomerNameOf(state, draft);
    const hasTwin = drafts.some(
      other => other !== draft && other.customerId === draft.customerId,
    );
    return {
      value: draft.id,
      label: hasTwin ? `${shortReference(draft.id)} ${name}` : name,
      icon: draft.type === 'quote' ? 'file-document-outline' : 'cart-outline',
    };
  });
}

const areSame = (a: Choice<string>[], b: Choice<string>[]): boolean =>
  a.length === b.length &&
  a.every((choice, index) => shallowEqual(choice, b[index]));

/** Names the customer that rows are added for, and switches to another draft in one tap. */
export const DraftSwitcher = memo(function Switcher(props: {
  onSwitch?: (orderId: string) => void;
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {isCompact} = useLayout();
  const dispatch = useAppDispatch();
  const choices = useAppSelector(selectChoices, areSame);
  const currentId = useCurrentDraftId();
  const isOnTop = useIsFocused();
  const [isStarting, setStarting] = useState(false);
  const start = {
    label: t('orders.new.order'),
    icon: 'plus',
    kind: 'plain',
    onPress: () => setStarting(true),
  } as const;

  function switchTo(orderId: string): void {
    dispatch(draftChosen(orderId));
    props.onSwitch?.(orderId);
  }

  return (
    <View
      style={[
        styles.bar,
        {backgroundColor: colors.card, borderColor: colors.divider},
      ]}>
      <View className="flex-1">
        <Chips
          // A covered screen cannot scroll the chosen draft into view.
          key={String(isOnTop)}
          label={t('editor.drafts')}
          choices={choices}
          value={currentId ?? ''}
          onChange={switchTo}>
          {!(isCompact && choices.length > 0) && (
            <Text variant="label" tone="muted" className="pr-1">
              {t(currentId ? 'editor.orderingFor' : 'editor.noCurrentOrder')}
            </Text>
          )}
        </Chips>
      </View>
      {isCompact && choices.length > 0 ? (
        <IconButton {...start} />
      ) : (
        <Button {...start} isSmall />
      )}
      {isStarting && (
        <NewDraftSheet
          type="order"
          onStarted={switchTo}
          onClose={() => setStarting(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 4,
    paddingRight: 6,
    borderBottomWidth: 1,
  },
});
