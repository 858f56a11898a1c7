// Checks all that can be checked of the native apps with no SDK.
import {runCommand} from '../server/startup';
import {checkBundle, checkOtherBuilds, compile} from './native-checks/bundles';
import {checkLinking} from './native-checks/linking';
import {PLATFORMS} from './native-checks/run';

runCommand(async () => {
  await checkOtherBuilds();
  // In turn, since NativeWind empties both platforms' styles whenever Metro starts.
  for (const platform of PLATFORMS) {
    const libraries = await checkLinking(platform);
    const megabytes = (await compile(await checkBundle(platform))) / 1e6;
    console.log(
      `${platform}: ${libraries} libraries linked, ${megabytes.toFixed(1)} MB of bytecode, nothing from dev/`,
    );
  }
});
