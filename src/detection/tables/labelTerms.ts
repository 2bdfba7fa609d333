import { parseList, parseSet } from '../text/words';
import type { LabelRole, Topic } from '../types';

// Terms are in lower case, with spaces for hyphens. The longest term at an index is taken.

/** Words that complete a label and keep its role: `Order number`, `Member ID`. */
export const SUFFIX_TERMS = parseList(`
  number, numbers, no, nr, num, nbr, id, #, nummer, numéro, número, numero`);

/** Words that also extend a complete code label: `Confirmation code`, `PIN code`. */
export const CODE_NOUNS = parseSet('code, ref, reference');

/** Terms whose role differs on a screen with the topic. */
export const TOPIC_TERMS: { text: string; role: LabelRole; topic: Topic }[] = [
  { text: 'password', role: 'secret', topic: 'meeting' },
  { text: 'code', role: 'other', topic: 'programming' },
  { text: 'card number', role: 'reference', topic: 'gift' },
  { text: 'card no', role: 'reference', topic: 'gift' },
  { text: 'card #', role: 'reference', topic: 'gift' },
];

const NON_CODE_QUALIFIERS = parseList(`
  error, status, exit, fault, response, zip, postal, post, area, country, dialing, dialling,
  dress, qr, bar, source, sort, swift, bic, ifsc, bank, branch, tax, product, item, color,
  colour, hex, course, module, airport, currency, hs, hsn, version, plus, morse, penal, billing,
  diagnosis, fare, model, style, vs, studio, of, biller, routing, time, stop, station, size,
  fabric, class, reason`);

export const TERMS_BY_ROLE: Record<LabelRole, string[]> = {
  secret: parseList(`
    code, codes, gate code, room code, security token, login token, passcode, pass code, pin,
    otp, tan, mtan, one time password, one time pin, one time code, one time passcode,
    temporary password, meeting password, verification number, security number, key safe,
    keysafe, lockbox, lock box, keypad, combination, license key, licence key, product key,
    activation key, recovery key, setup key, código, codigo, codice, kod, kode, kodu, kodunuz,
    koodi, код, пароль, clave, bestätigungscode, sicherheitscode, verifizierungscode,
    anmeldecode, einmalcode, aktivierungscode, einmalpasswort, gutscheincode, rabattcode,
    abholcode, verificatiecode, beveiligingscode, inlogcode, bevestigingscode, verifieringskod,
    engångskod, mã, 验证码, 驗證碼, 校验码, 动态码, 取件码, 認証コード, 確認コード, 認証番号, ワンタイムパスワード, 인증번호, 인증 번호, 인증코드,
    رمز, कोड, ओटीपी, รหัส`),
  reference: parseList(`
    ref, reference, identifier, confirmation, conf, locator, record locator, pnr, rma, utr, rrn,
    return authorization, return authorisation, gift card number, e ticket, eticket, meeting id,
    webinar id, conference id, référence, referencia, referência, localizador, riferimento,
    referenz, buchungsnummer, buchungscode, bestellnummer, auftragsnummer, rechnungsnummer,
    reservierungsnummer, vorgangsnummer, bestelnummer, ordernummer, boekingsnummer,
    reserveringsnummer, 予約番号, 注文番号, 確認番号, 订单号, 예약번호, 주문번호`),
  subject: parseList(`
    order, booking, reservation, res, itinerary, trip, ticket, invoice, receipt, transaction,
    txn, claim, case, policy, application, request, incident, voucher, coupon, promo, gift card,
    gift certificate, service request, work order, complaint, citation, rx, pcn, permit, commande,
    réservation, dossier, pedido, reserva, ordine, prenotazione, bestellung, buchung`),
  qualifier: parseList(`
    payment, transfer, cancellation, return, refund, credit, discount, offer, registration,
    appointment, quote, repair, job, enquiry, inquiry, pickup, pick up, collection, delivery,
    prescription, rental, authorization, authorisation, approval, submission, enrollment,
    purchase, donation, file, verification, security, access, sign in, log in, login,
    authentication, activation, recovery, backup, reset, door, entry, locker, referral, invite,
    redemption, group, building, ride, report, visit, gift, unlock, check in, trace, pass, fine,
    notice, contract, agreement, bill, po, sale, deal, service, exchange, replacement, warranty,
    dispute, payout, remittance, tour, hire, cruise, event, attendee, exam, token`),
  tracking: parseList(`
    tracking, tracking code, tracking ref, tracking reference, track, parcel, package, shipment,
    consignment, waybill, air waybill, airway bill, awb, article number, article id,
    parcel reference, purolator pin, tracking pin, sendungsnummer, paketnummer, suivi, colis,
    seguimiento, rastreo, rastreio, spedizione, 追跡番号, 运单号, 快递单号, 운송장번호`),
  phone: parseList(`
    phone, telephone, tel, ph, mobile, mob, cell, call, calling, dial, ring, text, txt, sms,
    whatsapp, fax, hotline, helpline, freephone, toll free, landline, contact,
    reception, front desk, my number, new number, his number, her number, our number,
    customer service, customer care, support, telefon, teléfono, telefono, telefone,
    téléphone, tél, handynummer, telefonnummer, móvil, llame, llama, appelez`),
  other: [
    ...NON_CODE_QUALIFIERS.map(qualifier => `${qualifier} code`),
    ...parseList(`
      to code, dropped pin, fare basis, code postal, código postal, account, acct, a/c, card,
      member, membership, loyalty, rewards, mileage, frequent flyer, skymiles, mileageplus,
      aadvantage, customer, employee, student, patient, passport, license, licence, company,
      charity, routing, iban, bsb, abn, acn, ein, ssn, tin, vat, gst, gstin, tax, nhs, npi, mrn,
      medicare, omb, mls, isbn, issn, doi, upc, ean, gtin, asin, sku, barcode, item, part, model,
      serial, s/n, sn, imei, iccid, eid, meid, mac, ip, vin, plate, reg, rego, version, build,
      firmware, commit, error, pid, uid, user, device, session, process, port, timestamp, flight,
      train, bus, route, seat, gate, room, terminal, platform, store, merchant, register, auth,
      auth code, approval code, aid, mid, tid, tc, lot, batch, meter, reading, odometer,
      postcode, zip, date, total, subtotal, amount, limit, balance, price, cost, salary, volume,
      vol, market cap, exit, junction, stop, score, points, steps, views, followers, population,
      rank, size, qty, quantity, range, ending, ending in, ending with, ends in, last 4,
      last four, wps pin, ssid, network, username, password, bag tag, patent, epoch, nonce,
      block, hash, checksum, pmid, page, pages, impressions, downloads, seed`),
  ],
};
