import { parseList, parseSet } from '../text/words';

/** Words that may stand between a label and its value: `code is`, `call us on`. */
export const LINKING_WORDS = parseSet(`
  is, was, are, be, will, it, it's, s, now, here, below, follows, as, us, me, him, her, them,
  changed, set, reset, still, on, at, est, es, é, è, ist, lautet, er, är, to, adalah, anda, kamu, là`);

/** Units and counted nouns, as a suffix (`512GB`) or as the next word (`2140 units`). */
export const UNITS = parseSet(`
  kb, mb, gb, tb, kbps, mbps, gbps, hz, khz, mhz, ghz, w, kw, kwh, wh, v, mah, mp, px, dpi,
  ppi, fps, rpm, bpm, mph, kph, kmh, psi, btu, hp, cc, nm, mm, cm, m, km, ft, mi, inch, sqft,
  sqm, sq, mg, mcg, g, kg, lb, lbs, oz, ml, l, iu, cal, kcal, kj, ms, sec, secs, seconds, min,
  mins, minutes, h, hr, hrs, hours, day, days, yr, yrs, years, am, pm, k, x, p, xp, pts, points,
  pcs, pk, pack, ct, bit, bytes, nits, off, units, items, steps, miles, meters, metres, views,
  likes, votes, reviews, followers, people, users, words, lines, times, coins, results, tokens,
  members, subscribers, visitors, students, residents, employees, participants, downloads,
  installs, plays, streams, shares, saves, comments, ratings, products, entries, pages, copies,
  orders, calories, usd, eur, gbp, cad, aud, inr, jpy, chf, idr, kr, dollars, euros, pounds`);

export const CURRENCY_PREFIXES = parseList(
  'usd, eur, gbp, cad, aud, inr, jpy, chf, aed, sgd, rs, rp',
);

export const MONTHS = parseList(
  'jan, feb, mar, apr, may, jun, jul, aug, sep, sept, oct, nov, dec',
);

/** Words that interfaces print in capitals next to a label. */
export const INTERFACE_WORDS = parseSet(`
  about, accept, active, added, address, adult, again, amount, applied, apply, approved, arrival,
  arrive, arrives, back, below, boarding, booked, business, cabin, cancel, canceled, cancelled,
  change, check, checkout, class, close, complete, completed, confirm, confirmed, connect,
  connected, continue, copied, copy, delete, delivered, depart, departs, departure, details,
  done, download, economy, edit, email, enter, expired, expires, failed, first, forgot, found,
  free, from, guest, guests, help, here, hidden, hide, history, home, hotel, incorrect, info,
  information, invalid, issued, join, manage, missing, more, name, needed, never, next, none,
  only, open, optional, paid, passenger, password, paste, pending, placed, please, print,
  processing, protected, ready, received, redeem, remove, required, resend, review, saved, scan,
  search, select, send, sent, settings, share, shipped, shop, show, status, stop, submit,
  success, summary, thank, thanks, this, time, today, travel, type, unknown, update, updated,
  valid, verified, verify, view, with, your, adults, agency, coupon, credit, dining, double,
  family, ground, infant, luxury, nights, notice, number, online, origin, people, refund, single,
  source, ticket, window, html, json, http, https`);

/** Words that mark a phrase as prose rather than a name or a value. */
export const FUNCTION_WORDS = parseSet(`
  a, an, the, and, or, to, of, for, in, on, at, by, from, with, is, are, was, not, no, must,
  should, will, can, has, have, my, your, our, this, that, it, you, we, i, ask, see, please,
  per, min, mins, minute, minutes, hour, hours, day, days, week, mile, miles, km, am, pm,
  new, more, other, stops, stop, blocks, lanes`);
