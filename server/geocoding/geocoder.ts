import type {Address} from '../../models/address';
import type {Coordinates} from '../../models/coordinates';
import {distanceKm} from '../../rules/locations';
import {
  type Area,
  type Entries,
  type Gazetteer,
  isWithin,
  readGazetteer,
} from './gazetteer';
import {
  looseTownKeys,
  nameKey,
  postalKey,
  postalPrefix,
  regionKey,
  townKeys,
} from './spellings';

/** Where an address is, or nothing if that would be a guess. */
export type Geocoder = (address: Address) => Coordinates | undefined;

type Place = Coordinates & {area: Area};
type Town = Place & {weight: number};
type Region = Entries['region'];

/** A postal code further than this from its town contradicts it. */
const POSTAL_REACH_KM = 60;
const HUB_REACH_KM = 90;
/** Namesakes this close together are one place. */
const SAME_PLACE_KM = 25;
/** How many times larger than its namesakes a town must be for the name to mean it. */
const LEAD = {inCountry: 4, inWorld: 10};
/** People still write the county that a town was in before the borders moved. */
const COUNTY_MARGIN_DEGREES = 0.25;

const isIn = (place: Place, [area]: Region): boolean =>
  isWithin(place.area, area) || isWithin(area, place.area);

const isBeside = ({lat, lng}: Place, [, extent]: Region): boolean =>
  extent !== undefined &&
  Math.max(extent[0] - lat, extent[1] - lng, lat - extent[2], lng - extent[3]) <
    COUNTY_MARGIN_DEGREES;

/** The part of the world that an address's country and region leave. */
class Scope {
  private readonly countries: Area[];
  private readonly regions: Region[];

  constructor(lookUp: Gazetteer, {country, region}: Address) {
    this.countries = lookUp('country', nameKey(country));
    this.regions = lookUp('region', regionKey(region)).filter(([area]) =>
      this.isInCountry(area),
    );
  }

  get hasRegion(): boolean {
    return this.regions.length > 0;
  }

  get isWorld(): boolean {
    return this.countries.length === 0 && !this.hasRegion;
  }

  keep<Found extends Place>(places: Found[]): Found[] {
    const national = places.filter(({area}) => this.isInCountry(area));
    const where = (test: typeof isIn): Found[] =>
      national.filter(place => this.regions.some(it => test(place, it)));
    const inside = this.hasRegion ? where(isIn) : national;
    return inside.length > 0 ? inside : where(isBeside);
  }

  private isInCountry(area: Area): boolean {
    return (
      this.countries.length === 0 ||
      this.countries.some(country => isWithin(area, country))
    );
  }
}

/** The towns under the first key that has any, the likeliest first. */
function findTowns(lookUp: Gazetteer, scope: Scope, keys: string[]): Town[] {
  for (const key of keys) {
    const towns = scope.keep(
      lookUp('town', key).map(([area, lat, lng, weight]) => ({
        area,
        lat,
        lng,
        weight,
      })),
    );
    if (towns.length > 0) {
      return towns;
    }
  }
  return [];
}

const findPostalArea = (
  lookUp: Gazetteer,
  scope: Scope,
  postalCode: string,
): Place | undefined =>
  scope.keep(
    lookUp('postal', postalKey(postalCode) ?? '').map(([area, lat, lng]) => ({
      area,
      lat,
      lng,
    })),
  )[0];

const clearChoice = (
  [first, ...others]: Town[],
  lead: number,
): Town | undefined =>
  first &&
  others.every(
    other =>
      first.weight >= other.weight * lead ||
      distanceKm(first, other) < SAME_PLACE_KM,
  )
    ? first
    : undefined;

/** Of several namesakes, the one that the start of the postal code points to. */
function nearestToHub(
  lookUp: Gazetteer,
  towns: Town[],
  postalCode: string,
): Town | undefined {
  const country = towns[0]?.area.slice(0, 2);
  const [hub] = lookUp('hub', `${country}.${postalPrefix(postalCode)}`);
  const away = (town: Town): number =>
    hub ? distanceKm(town, {lat: hub[0], lng: hub[1]}) : Infinity;
  const near = towns.filter(town => away(town) < HUB_REACH_KM);
  return (
    clearChoice(near, LEAD.inWorld) ?? near.sort((a, b) => away(a) - away(b))[0]
  );
}

function findPlace(lookUp: Gazetteer, address: Address): Place | undefined {
  const scope = new Scope(lookUp, address);
  const towns = findTowns(lookUp, scope, townKeys(address.city));
  const postal = findPostalArea(lookUp, scope, address.postalCode);
  if (postal && towns.some(it => distanceKm(it, postal) < POSTAL_REACH_KM)) {
    return postal;
  }
  if (scope.isWorld) {
    // Many countries have five-digit codes, and a country or region that we do not know may have its own Paris.
    return address.country || address.region
      ? undefined
      : clearChoice(towns, LEAD.inWorld);
  }
  const isExact = towns.length > 0;
  if (postal && !isExact) {
    return postal;
  }
  const likely = isExact
    ? towns
    : findTowns(lookUp, scope, looseTownKeys(address.city));
  return (
    nearestToHub(lookUp, likely, address.postalCode) ??
    (isExact || scope.hasRegion
      ? clearChoice(likely, LEAD.inCountry)
      : undefined)
  );
}

/** "Portland, ME" typed as the town. */
function withRegionApart(lookUp: Gazetteer, address: Address): Address {
  const [, city, region] = /^(.+)[,(](.+?)\)?$/.exec(address.city) ?? [];
  const apart = city && region && !address.region && {...address, city, region};
  return apart && new Scope(lookUp, apart).hasRegion ? apart : address;
}

export async function openGeocoder(): Promise<Geocoder> {
  const lookUp = await readGazetteer();
  return address => {
    const place = findPlace(lookUp, withRegionApart(lookUp, address));
    return place && {lat: place.lat, lng: place.lng};
  };
}
