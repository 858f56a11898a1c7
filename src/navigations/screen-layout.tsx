import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';
import {Provider} from 'react-redux';
import type {AppStore} from '../../store';
import {selectIsBuyerView} from '../features/orders/buyer-view';
import {useAppStore} from '../hooks/useStore';
import {BuyerCurtain} from './BuyerCurtain';

/** A covered screen hears of the store only when it is back on top, so it never slows the one in use. */
function PausedWhileCovered({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const pausing = useMemo(
    (): AppStore => ({
      ...store,
      subscribe(listener) {
        // A swipe back shows a covered screen, so it does hear of buyer view.
        let wasBuyerView = selectIsBuyerView(store.getState());
        const stops = [
          store.subscribe(() => {
            const isBuyerView = selectIsBuyerView(store.getState());
            if (isBuyerView !== wasBuyerView || navigation.isFocused()) {
              wasBuyerView = isBuyerView;
              listener();
            }
          }),
          navigation.addListener('focus', listener),
        ];
        return () => stops.forEach(stop => stop());
      },
    }),
    [store, navigation],
  );
  return <Provider store={pausing}>{children}</Provider>;
}

/** Spread into every stack navigator. Each screen draws its own header, with `Screen`. */
export const STACK_DEFAULTS = {
  screenOptions: {headerShown: false},
  screenLayout: ({children}: {children: ReactElement}): ReactElement => (
    <PausedWhileCovered>
      <BuyerCurtain>{children}</BuyerCurtain>
    </PausedWhileCovered>
  ),
};
