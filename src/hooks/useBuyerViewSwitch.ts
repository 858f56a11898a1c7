import {useTranslation} from 'react-i18next';
import type {Action} from '../components/Button';
import type {IconName} from '../components/Icon';
import {useOverlays} from '../context/overlays.context';
import {
  selectIsBuyerView,
  switchBuyerView,
} from '../features/orders/buyer-view';
import {useAppDispatch, useAppSelector} from './useStore';

export function useBuyerViewSwitch(): Action & {icon: IconName; isOn: boolean} {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {toast} = useOverlays();
  const isOn = useAppSelector(selectIsBuyerView);
  return {
    isOn,
    label: t(isOn ? 'buyerView.leave' : 'buyerView.title'),
    icon: isOn ? 'eye-off-outline' : 'eye-outline',
    onPress() {
      dispatch(switchBuyerView(!isOn));
      // This also replaces a toast that names another customer.
      toast(
        isOn
          ? undefined
          : {message: t('buyerView.isOn'), detail: t('buyerView.hides')},
      );
    },
  };
}
