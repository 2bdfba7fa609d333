import {
  hasFedExExpressCheckDigit,
  hasMod10CheckDigit,
} from '../evidence/checkDigits';
import { parseList } from '../text/words';

export interface TrackingFormat {
  carrier: string | null;
  /** Matches the whole number, without spaces. */
  pattern: RegExp;
  hasCheckDigit?: (trackingNumber: string) => boolean;
}

/** Formats that nothing but a tracking number has. The first match names the carrier. */
export const DISTINCTIVE_FORMATS: TrackingFormat[] = [
  { carrier: 'UPS', pattern: /^1Z[A-Z\d]{16}$/i },
  {
    carrier: 'USPS',
    pattern: /^(?:420\d{5}(?:\d{4})?)?9[1-5]\d{20}(?:\d{4})?$/,
  },
  { carrier: 'FedEx', pattern: /^96\d{20}$/ },
  { carrier: 'Amazon', pattern: /^TB[ACM]\d{12}$/ },
  { carrier: 'USPS', pattern: /^[A-Z]{2}\d{9}US$/ },
  { carrier: 'Royal Mail', pattern: /^[A-Z]{2}\d{9}GB$/ },
  { carrier: 'Canada Post', pattern: /^[A-Z]{2}\d{9}CA$/ },
  { carrier: 'Australia Post', pattern: /^[A-Z]{2}\d{9}AU$/ },
  { carrier: null, pattern: /^[A-Z]{2}\d{9}[A-Z]{2}$/ },
  { carrier: 'OnTrac', pattern: /^(?:[CD]1\d{13}|1LS[A-Z\d]{12,17})$/ },
  { carrier: 'YunExpress', pattern: /^YT\d{16}$/ },
  { carrier: null, pattern: /^(?:JJ?D\d{16,20}|JVGL\d{10,20})$/ },
];

/** Formats that other numbers can have too, so they only name the carrier. */
export const CHECKED_FORMATS: TrackingFormat[] = [
  {
    carrier: 'FedEx',
    pattern: /^\d{12}$/,
    hasCheckDigit: hasFedExExpressCheckDigit,
  },
  { carrier: 'FedEx', pattern: /^\d{15}$/, hasCheckDigit: hasMod10CheckDigit },
  {
    carrier: 'USPS',
    pattern: /^(?!00)\d{20}$/,
    hasCheckDigit: hasMod10CheckDigit,
  },
];

/** Names as they are shown; they match in any case. */
export const CARRIER_NAMES = parseList(`
  UPS, USPS, FedEx, DHL, DPD, GLS, TNT, Royal Mail, Parcelforce, Evri, Yodel, InPost, An Post,
  Canada Post, Purolator, Canpar, Australia Post, AusPost, StarTrack, Sendle, Aramex, NZ Post,
  OnTrac, LaserShip, PostNL, PostNord, Colissimo, Chronopost, Correos, Delhivery, Blue Dart,
  India Post, Japan Post, China Post, SF Express, YunExpress, Cainiao`);
