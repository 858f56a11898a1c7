import {nativeDevice} from './src/device/native';
import {registerRootComponent} from 'expo';
import {App} from './App';

registerRootComponent(() => <App device={nativeDevice} />);
