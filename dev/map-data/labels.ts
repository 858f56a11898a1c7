import {
  type Point,
  project,
  worldWidth,
  ZOOM,
} from '../../src/features/map/camera';
import type {Town} from '../../src/features/map/tiles';
import type {SourceTown} from './sources';

/** The room that a name takes on the screen, with air around it. */
const LABEL = {letterWidth: 7.5, gap: 16, height: 26};
/** A town this close to a larger one goes unnamed, also where that one found no room. */
const SHADOW = 44;
const CELL = 240;

/** How many people a town needs to be named at each zoom. Villages are named only where nothing else is. */
const LEAST_POPULATION = [
  Infinity,
  3e6,
  1e6,
  5e5,
  1e5,
  4e4,
  1e4,
  3000,
  2000,
  4000,
  8000,
  15_000,
];

type Label = Point & {width: number};

/** The names at one zoom, in points on the screen. */
class Sheet {
  private readonly cells = new Map<string, Label[]>();

  add(label: Label): void {
    this.cellAt(label.x, label.y).push(label);
  }

  around({x, y}: Point): Label[] {
    const steps = [-CELL, 0, CELL];
    return steps.flatMap(dx =>
      steps.flatMap(dy => this.cellAt(x + dx, y + dy)),
    );
  }

  private cellAt(x: number, y: number): Label[] {
    const key = `${Math.floor(x / CELL)}/${Math.floor(y / CELL)}`;
    const cell = this.cells.get(key) ?? [];
    this.cells.set(key, cell);
    return cell;
  }
}

const labelAt = ({x, y, name}: Town, zoom: number): Label => ({
  x: x * worldWidth(zoom),
  y: y * worldWidth(zoom),
  width: name.length * LABEL.letterWidth + LABEL.gap,
});

const overlap = (a: Label, b: Label): boolean =>
  Math.abs(a.y - b.y) < LABEL.height &&
  Math.abs(a.x - b.x) < (a.width + b.width) / 2;

/** Gives each town, the largest first, the first zoom at which its name has room. */
export function placeLabels(towns: SourceTown[]): Town[] {
  const placed = new Map<SourceTown, Town>();
  LEAST_POPULATION.forEach((least, zoom) => {
    const [named, larger] = [new Sheet(), new Sheet()];
    placed.forEach(town => named.add(labelAt(town, zoom)));
    const due = towns.filter(
      it => it.population >= least && (!it.isDistrict || zoom >= ZOOM.metro),
    );
    for (const source of due) {
      const town = {...project(source), name: source.names[0], fromZoom: zoom};
      const label = labelAt(town, zoom);
      const hasRoom =
        !named.around(label).some(it => overlap(it, label)) &&
        larger
          .around(label)
          .every(it => Math.hypot(it.x - label.x, it.y - label.y) > SHADOW);
      if (hasRoom) {
        named.add(label);
        placed.set(source, town);
      }
      larger.add(label);
    }
  });
  return [...placed.values()];
}
