import { parseList, parseSet } from '../text/words';

/** Generic domains that linkify-it's default list lacks. */
export const ADDITIONAL_DOMAINS = parseList(`
  app, dev, page, link, site, online, store, tech, xyz, blog, cloud, club, live, news, social,
  design, studio, agency, travel, health, events, email, games, media, art, bio, cafe, pizza,
  coffee, restaurant, menu, bank, church, school, academy, london, nyc, berlin, world, space,
  website, life, today, fun, top, vip, wiki, zone, chat, video, photo, photos, gallery, jobs,
  help, support, delivery, express, network, digital, group, law, mil, int, gle, goog, google,
  apple, new, one, run, team, tools, work, example`);

/**
 * Domains that make a link without a scheme, `www.` or a path. The others are also file
 * extensions (`md`, `py`, `sh`), property names (`id`, `name`) or words (`is`, `to`).
 */
export const UNAMBIGUOUS_DOMAINS = parseSet(`
  com, org, net, edu, gov, mil, biz, info, io, co, ai, app, dev, shop, store, online, site,
  tech, xyz, blog, club, studio, agency, travel, cafe, pizza, coffee, church, london, nyc,
  museum, coop, aero, tv, fm, gg, ly, me, us, uk, ca, au, nz, ie, eu, de, fr, es, nl, ch, se,
  dk, fi, pt, cz, gr, jp, kr, cn, hk, sg, tw, br, mx, ar, za, ae, ru, ua, tr, example`);

/** Second-level labels that make any country domain unambiguous: `co.in`, `gov.pl`. */
export const SECOND_LEVEL_LABELS = parseSet('co, com, org, net, gov, edu, ac');
