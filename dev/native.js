// The entry of debug builds: the app, but free to reach a developer's server over plain HTTP.
import {nativeDevice} from '../src/device/native';
import {registerRootComponent} from 'expo';
import {App} from '../App';

const device = {...nativeDevice, serverSchemes: ['https', 'http']};

registerRootComponent(() => <App device={device} />);
