import { parseList } from '../text/words';
import type { Topic } from '../types';

/** Words that show what a screen is about. One word is enough, and topics can combine. */
export const TOPIC_WORDS: Record<Topic, string[]> = {
  booking: parseList(`
    booking, booked, reservation, reserved, confirmed, confirmation, itinerary, boarding,
    ticket, tickets, order, pickup`),
  verification: parseList(
    'verify, verification, confirm, authentication, authenticate, authorize, authorise, login, otp, expires',
  ),
  promotion: parseList('voucher, coupon, promo, redeem'),
  programming: parseList(
    'errno, traceback, stderr, stdout, const, compiler, syntax, npm, err',
  ),
  shipping: parseList(`
    tracking, track, shipped, shipment, shipping, parcel, package, delivery, delivered, courier,
    transit, dispatched, consignment, deliveries, parcels, shipments, sendung, paket, colis`),
  commerce: parseList(`
    receipt, subtotal, cashier, barcode, upc, ean, isbn, sku, total, balance, bank, statement,
    transactions, invoice, calculator, nutrition, debit, deposit, tax`),
  technical: parseList(`
    model, specs, specifications, cart, compare, stock, warranty, inch, processor, firmware,
    version, build, commit, const, error, bluetooth, devices, networks, printer, hex, rgb, color,
    colors, colour, colours, palette, plate, lecture, semester, score, player, leaderboard,
    followers, views, watchlist, chemistry, molar, molecule, formula, departures, arrivals,
    sku, captcha, imei, serial, gpu, cpu, ram, ssd, monitor, laptop, headphones, battery, camera,
    lens, tyre, tire, tyres, tires, engine, spreadsheet, equation, theorem, prime, primes`),
  media: parseList(`
    episode, episodes, season, trailer, cast, playlist, album, lyrics, shuffle, imdb, movie,
    movies, film, films, resume, watchlist, songs, novel, paperback, standings, news, headlines,
    breaking, charts, podcast, monopoly`),
  lottery: parseList(
    'lotto, lottery, bingo, keno, jackpot, powerball, euromillions',
  ),
  wifi: parseList(`
    wifi, fi, wlan, ssid, hotspot, wireless, wpa, router, network, internet, réseau, netzwerk`),
  meeting: parseList('meeting, webinar, zoom, webex'),
  gift: parseList('gift, egift, giftcard, voucher'),
};
