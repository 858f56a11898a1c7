// npm run simulate -- --seeds 10000 [--from 1] [--postgres]
import {parseArgs} from 'node:util';
import {runCommand} from '../../server/startup';
import {simulate} from './simulate';
import {memoryStage, postgresStage} from './stage';

runCommand(async () => {
  const {values} = parseArgs({
    options: {
      seeds: {type: 'string', default: '1000'},
      from: {type: 'string', default: '1'},
      postgres: {type: 'boolean'},
    },
  });
  const stage = await (values.postgres ? postgresStage() : memoryStage());
  const totals = {
    seeds: Number(values.seeds),
    failed: 0,
    numbered: 0,
    returned: 0,
  };
  for (
    let seed = Number(values.from);
    seed < Number(values.from) + totals.seeds;
    seed++
  ) {
    try {
      const orders = await simulate(stage, seed);
      totals.numbered += orders.filter(order => order.number).length;
      totals.returned += orders.filter(order => order.returnReason).length;
    } catch (error) {
      totals.failed++;
      console.log(`Seed ${seed}: ${String(error).split('\n')[0]}`);
    }
  }
  await stage.close();
  console.log(totals);
  process.exit(totals.failed > 0 ? 1 : 0);
});
