import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {MenuProvider} from 'react-native-popup-menu';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import './global.css';
import {OverlayOutlet} from './src/components/overlays/OverlayOutlet';
import {CrashBoundary} from './src/components/shell/CrashBoundary';
import {DeviceContext} from './src/context/device.context';
import {OverlaysProvider} from './src/context/overlays.context';
import {Themed} from './src/context/theme.context';
import type {Device} from './src/device/device';
import {useOpenStore} from './src/hooks/useOpenStore';
import {useAnnouncements} from './src/hooks/useAnnouncements';
import {useAppDispatch, useAppSelector} from './src/hooks/useStore';
import './src/locales';
import {keepFiguresFresh} from './src/middleware/dashboard.middleware';
import {keepBookIndexed} from './src/middleware/indexes.middleware';
import {keepInSync} from './src/middleware/sync.middleware';
import {AppNavigator} from './src/navigations/AppNavigator';
import {SignInScreen} from './src/screens/sign-in/sign-in.screen';
import {
  OpeningScreen,
  StorageFailedScreen,
} from './src/screens/start/start.screen';
import {FirstSyncScreen} from './src/screens/sync/first-sync.screen';

function SignedIn(): ReactElement {
  const dispatch = useAppDispatch();
  const hasBook = useAppSelector(state => state.book.isComplete);
  useEffect(() => dispatch(keepFiguresFresh()), [dispatch]);
  const [hasStarted, setStarted] = useState(hasBook);
  useEffect(() => dispatch(keepBookIndexed()), [dispatch]);
  useEffect(() => dispatch(keepInSync()), [dispatch]);
  useAnnouncements();
  return hasBook && hasStarted ? (
    <AppNavigator />
  ) : (
    <FirstSyncScreen onDone={() => setStarted(true)} />
  );
}

function SignInGate(): ReactElement {
  const isSignedIn = useAppSelector(state => state.session.user !== undefined);
  return isSignedIn ? <SignedIn /> : <SignInScreen />;
}

function Providers({children}: {children: ReactNode}): ReactElement {
  const appearance = useAppSelector(state => state.settings.appearance);
  return (
    <Themed appearance={appearance}>
      <OverlaysProvider>
        <MenuProvider skipInstanceCheck>
          <CrashBoundary>{children}</CrashBoundary>
        </MenuProvider>
        <OverlayOutlet />
      </OverlaysProvider>
    </Themed>
  );
}

export function App({device}: {device: Device}): ReactElement {
  const status = useOpenStore(device);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          {status.phase === 'opening' && <OpeningScreen />}
          {status.phase === 'failed' && (
            <StorageFailedScreen error={status.error} onRetry={status.retry} />
          )}
          {status.phase === 'open' && (
            <Provider key={status.account} store={status.store}>
              <Providers>
                <SignInGate />
              </Providers>
            </Provider>
          )}
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
