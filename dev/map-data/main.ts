// Makes the gazetteer and the map's tiles again. docs/map.md has the commands.
import {runCommand} from '../../server/startup';
import {makeGazetteer} from './places';
import {readTowns} from './sources';
import {makeTiles} from './tiles';

runCommand(async () => {
  const towns = readTowns();
  await makeGazetteer(towns);
  await makeTiles(towns);
});
