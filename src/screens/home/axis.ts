import {i18n} from '../../locales';

const MOST_STEPS = 4;
const ROUND_STEPS = [1, 2, 2.5, 5];
const UNITS = [
  [1e9, 'billions'],
  [1e6, 'millions'],
  [1e3, 'thousands'],
] as const;

/** Round values from zero up to the first that the largest does not pass. */
export function axisTicks(largest: number): number[] {
  const top = Math.max(largest, MOST_STEPS);
  const power = 10 ** Math.floor(Math.log10(top / MOST_STEPS));
  const step =
    power * (ROUND_STEPS.find(it => it * power * MOST_STEPS >= top) ?? 10);
  return Array.from(
    {length: Math.ceil(top / step) + 1},
    (_, index) => index * step,
  );
}

/** "25K". Hermes on iOS has no compact notation. */
export function tickLabel(tick: number): string {
  const [size, unit] = UNITS.find(([least]) => tick >= least) ?? [1, 'ones'];
  return i18n.t(`home.axis.${unit}`, {value: tick / size});
}
