import {simulate} from './simulate';
import {memoryStage, postgresStage} from './stage';

const seeds = (from, count) =>
  Array.from({length: count}, (_, index) => from + index);

describe.each([
  ['memory', memoryStage, [...seeds(1, 40), 69, 134]],
  ['PostgreSQL', postgresStage, seeds(61, 6)],
])('three devices under faults, on %s', (_, open, chosen) => {
  let stage;
  beforeAll(async () => (stage = await open()));
  afterAll(() => stage.close());

  test('lose no order, skip no number and see only what is theirs', async () => {
    const orders = [];
    for (const seed of chosen) {
      orders.push(
        ...(await simulate(stage, seed).catch(error =>
          Promise.reject(new Error(`Seed ${seed}: ${error}`)),
        )),
      );
    }
    expect(orders.filter(order => order.number).length).toBeGreaterThan(
      chosen.length * 2,
    );
  }, 180_000);
});
