import type {Entries} from '../../server/geocoding/gazetteer';
import type {SourceTown} from './sources';

/**
 * How postal codes start, and the main town of each such area. They tell
 * namesakes apart in countries that have many, and write no region.
 */
const HUBS = {
  GB: `AB Aberdeen, AL St Albans, B Birmingham, BA Bath, BB Blackburn, BD Bradford,
    BH Bournemouth, BL Bolton, BN Brighton, BR London, BS Bristol, BT Belfast, CA Carlisle,
    CB Cambridge, CF Cardiff, CH Chester, CM Chelmsford, CO Colchester, CR Croydon,
    CT Canterbury, CV Coventry, CW Crewe, DA Dartford, DD Dundee, DE Derby, DG Dumfries,
    DH Durham, DL Darlington, DN Doncaster, DT Dorchester, DY Dudley, E London, EC London,
    EH Edinburgh, EN London, EX Exeter, FK Falkirk, FY Blackpool, G Glasgow, GL Gloucester,
    GU Guildford, HA Harrow, HD Huddersfield, HG Harrogate, HP Hemel Hempstead, HR Hereford,
    HS Stornoway, HU Hull, HX Halifax, IG Ilford, IP Ipswich, IV Inverness, KA Kilmarnock,
    KT Kingston upon Thames, KW Kirkwall, KY Kirkcaldy, L Liverpool, LA Lancaster,
    LD Llandrindod Wells, LE Leicester, LL Llandudno, LN Lincoln, LS Leeds, LU Luton,
    M Manchester, ME Rochester, MK Milton Keynes, ML Motherwell, N London,
    NE Newcastle upon Tyne, NG Nottingham, NN Northampton, NP Newport, NR Norwich, NW London,
    OL Oldham, OX Oxford, PA Paisley, PE Peterborough, PH Perth, PL Plymouth, PO Portsmouth,
    PR Preston, RG Reading, RH Redhill, RM Romford, S Sheffield, SA Swansea, SE London,
    SG Stevenage, SK Stockport, SL Slough, SM Sutton, SN Swindon, SO Southampton,
    SP Salisbury, SR Sunderland, SS Southend-on-Sea, ST Stoke-on-Trent, SW London,
    SY Shrewsbury, TA Taunton, TD Galashiels, TF Telford, TN Tonbridge, TQ Torquay, TR Truro,
    TS Middlesbrough, TW London, UB London, W London, WA Warrington, WC London, WD Watford,
    WF Wakefield, WN Wigan, WR Worcester, WS Walsall, WV Wolverhampton, YO York, ZE Lerwick`,
  DE: `01 Dresden, 02 Bautzen, 03 Cottbus, 04 Leipzig, 06 Halle (Saale), 07 Gera, 08 Zwickau,
    09 Chemnitz, 10 Berlin, 12 Berlin, 13 Berlin, 14 Potsdam, 15 Frankfurt (Oder),
    16 Oranienburg, 17 Neubrandenburg, 18 Rostock, 19 Schwerin, 20 Hamburg, 21 Hamburg,
    22 Hamburg, 23 Lübeck, 24 Kiel, 25 Heide, 26 Oldenburg, 27 Bremen, 28 Bremen, 29 Uelzen,
    30 Hannover, 31 Hildesheim, 32 Herford, 33 Bielefeld, 34 Kassel, 35 Gießen, 36 Fulda,
    37 Göttingen, 38 Braunschweig, 39 Magdeburg, 40 Düsseldorf, 41 Mönchengladbach,
    42 Wuppertal, 44 Dortmund, 45 Essen, 46 Wesel, 47 Duisburg, 48 Münster, 49 Osnabrück,
    50 Köln, 51 Köln, 52 Aachen, 53 Bonn, 54 Trier, 55 Mainz, 56 Koblenz, 57 Siegen, 58 Hagen,
    59 Hamm, 60 Frankfurt am Main, 61 Bad Nauheim, 63 Hanau, 64 Darmstadt, 65 Wiesbaden,
    66 Saarbrücken, 67 Kaiserslautern, 68 Mannheim, 69 Heidelberg, 70 Stuttgart,
    71 Stuttgart, 72 Tübingen, 73 Göppingen, 74 Heilbronn, 75 Pforzheim, 76 Karlsruhe,
    77 Offenburg, 78 Tuttlingen, 79 Freiburg, 80 München, 81 München, 82 Starnberg,
    83 Rosenheim, 84 Landshut, 85 Freising, 86 Augsburg, 87 Kempten (Allgäu), 88 Ravensburg,
    89 Ulm, 90 Nürnberg, 91 Nürnberg, 92 Amberg, 93 Regensburg, 94 Passau, 95 Bayreuth,
    96 Bamberg, 97 Würzburg, 98 Suhl, 99 Erfurt`,
};

type Hub = [key: string, town: SourceTown];

const listedHubs = (towns: SourceTown[]): Hub[] =>
  Object.entries(HUBS).flatMap(([country, list]) =>
    [...list.matchAll(/(\w+) ([^,]+)/g)].map(([, prefix, name = '']): Hub => {
      const town = towns.find(
        it =>
          it.country === country &&
          [...it.names, ...it.otherNames].includes(name),
      );
      if (!town) {
        throw new Error(`GeoNames has no ${name} in ${country}.`);
      }
      return [`${country}.${prefix}`, town];
    }),
  );

/** A French code starts with its department's number. The largest town comes last, and so stays. */
const frenchHubs = (towns: SourceTown[]): Hub[] =>
  towns
    .filter(town => town.country === 'FR')
    .reverse()
    .map(town => [`FR.${town.county.slice(-2)}`, town]);

export const listPostalHubs = (
  towns: SourceTown[],
): Map<string, Entries['hub'][]> =>
  new Map(
    [...listedHubs(towns), ...frenchHubs(towns)].map(([key, {lat, lng}]) => [
      key,
      [[lat, lng]],
    ]),
  );
