import { parseList, parseSet } from '../text/words';

/** Street types that end a street name and are rarely anything else. */
export const STREET_TYPES = parseSet(`
  street, st, avenue, ave, av, road, rd, boulevard, blvd, lane, ln, drive, dr, court, ct, place,
  pl, square, sq, terrace, ter, terr, tce, crescent, cres, parade, pde, highway, hwy, parkway,
  pkwy, circle, cir, way, close, grove, gardens, gdns, mews, row, plaza, trail, trl, broadway,
  esplanade, circuit, cct, quay, wharf, embankment, turnpike, tpke, pike, freeway, fwy,
  expressway, expy, alley, promenade, causeway, crossing, strand, interstate, marg, salai`);

/** Street types that are also common nouns, and count only with a town or postcode. */
export const AMBIGUOUS_STREET_TYPES = parseSet(`
  hill, park, walk, green, loop, run, path, pass, point, ridge, view, rise, gate, yard, market,
  mall, center, centre, circus, cove, bend, heights, commons, landing, vale, end, bridge,
  strip, overlook, estate, trace, spur`);

/** Street types that precede the name: `12 rue de Rivoli`. */
export const LEADING_STREET_TYPES = parseSet(`
  rue, boul, boulevard, bd, avenue, av, chemin, place, quai, allée, calle, avenida, paseo,
  carrer, camino, via, viale, piazza, corso, rua, highway, hwy, route`);

/** Street types of countries that write the house number after the street. */
export const STREET_FIRST_TYPES = parseList(
  'Calle, Avenida, Paseo, Carrer, Via, Viale, Piazza, Corso, Rua',
);

/** Endings of street names that are one word: `Hauptstraße 5`. */
export const STREET_ENDINGS = parseList(
  'straße, strasse, str, weg, platz, allee, gasse, damm, straat, gracht, laan, plein, gatan, vej',
);

/** Words that make the number before them a count, a time or a date instead of a house number. */
export const COUNTED_WORDS = parseSet(`
  am, pm, min, mins, minute, minutes, hr, hour, hours, day, days, week, weeks, month, year,
  years, mi, mile, miles, km, ft, gb, tb, inch, pack, bed, bedroom, star, stars, stops, blocks,
  reps, sets, ways, things, reasons, tips, best, top, photos, reviews, results, items, people,
  guests, on, in, at, to, of, for, from, and, or, by, via, near, off, across, down, jan, feb,
  mar, apr, jun, jul, aug, sep, sept, oct, nov, dec`);

/** Phrases that end in a street type but are not streets. */
export const NON_STREET_PHRASES = parseSet(`
  hard drive, flash drive, usb drive, state drive, external drive, test drive, wheel drive,
  google drive, tennis court, basketball court, supreme court, food court, 1st place, 2nd place,
  3rd place, first place, front row, cable row, barbell row, dumbbell row, seated row,
  over row, market close, one way, milky way, animal crossing, bowling alley`);

export const NAME_PARTICLES = parseList(
  'de, del, della, di, du, des, da, do, la, las, le, les, los, of, the, upon, on',
);

/** Capitalized words that follow an address in a message but are not its town. */
export const NON_TOWN_WORDS = parseList(`
  Monday, Tuesday, Wednesday, Thursday, Friday, Saturday, Sunday, Mon, Tue, Wed, Thu, Fri, Sat,
  Today, Tomorrow, Tonight, Call, Text, Reply, Tel, Phone, Email, Thanks, Thank, Please, See,
  Open, Closed, I, I'm, I'll, We, It, It's`);

export const UNIT_WORDS = parseList(`
  apartment, apt, suite, ste, unit, flat, floor, fl, level, shop, building, bldg, room, rm, lot`);

export const BUILDING_WORDS = parseList(
  'house, cottage, farm, lodge, barn, court, building, tower, mansions, centre, hall',
);

export const US_STATE_CODES = parseList(`
  AL, AK, AZ, AR, CA, CO, CT, DE, DC, FL, GA, HI, ID, IL, IN, IA, KS, KY, LA, ME, MD, MA, MI,
  MN, MS, MO, MT, NE, NV, NH, NJ, NM, NY, NC, ND, OH, OK, OR, PA, PR, RI, SC, SD, TN, TX, UT,
  VT, VA, WA, WV, WI, WY`);

export const CANADIAN_PROVINCE_CODES = parseList(
  'AB, BC, MB, NB, NL, NS, NT, NU, ON, PE, QC, SK, YT',
);

export const AUSTRALIAN_STATES = parseList(
  'NSW, VIC, QLD, SA, WA, TAS, NT, ACT, Vic, Qld, Tas, Victoria, Queensland, Tasmania, Wales, Australia',
);
