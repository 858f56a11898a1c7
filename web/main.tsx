import {createRoot} from 'react-dom/client';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {enableScreens} from 'react-native-screens';
import {App} from '../App';
import {browserDevice} from '../src/device/browser';
import {OtherTabScreen} from '../src/screens/start/start.screen';
import {becomeOnlyTab} from './only-tab';
import './page.css';
import {keepAppOffline} from './service-worker';

// Takes covered screens out of the page, and so out of the keyboard's way.
enableScreens();

const root = createRoot(document.getElementById('root') as HTMLElement);

async function start(): Promise<void> {
  await becomeOnlyTab(takeOver =>
    root.render(
      <SafeAreaProvider>
        <OtherTabScreen onUseThisTab={takeOver} />
      </SafeAreaProvider>,
    ),
  );
  root.render(<App device={browserDevice} />);
  await keepAppOffline();
}

start();
