import {addRow} from './grid';

test('a sheet holds 15 million cells, and is refused at the next row', () => {
  const grid = {rows: []};
  const cells = Array(500).fill('x');
  for (let row = 1; row <= 30_000; row++) {
    addRow(grid, row, cells);
  }
  expect(() => addRow(grid, 30_001, cells)).toThrow(
    'has more than 15,000,000 cells',
  );
});
