import { parseList } from '../text/words';

// Terms are in lower case, with spaces for hyphens.

export const WIFI_NAMES = parseList(
  'wi fi, wifi, wlan, wireless, network, internet, hotspot, wpa, wpa2, wpa3, wep',
);

/** Labels of a password anywhere on a screen about Wi-Fi. */
export const PASSWORD_TERMS = parseList(`
  password, passphrase, passcode, pass, pwd, pw, p/w, psk, security key, pre shared key,
  passwort, kennwort, netzwerkschlüssel, mot de passe, contraseña, clave, senha, wachtwoord`);

/** Labels of a password only directly after one of `WIFI_NAMES`. */
export const KEY_TERMS = parseList(
  'key, code, access key, access code, schlüssel',
);

/** Labels that also start ordinary phrases, such as `Key features`. */
export const AMBIGUOUS_TERMS = parseList('key, pass');

/** Words before a password label that show it belongs to something else. */
export const OTHER_PASSWORD_OWNERS = parseList(`
  admin, administrator, login, router login, settings, device, account, web, management, access,
  time, meeting, boarding, day, forgot, incorrect, wrong`);

export const NETWORK_TERMS = parseList(`
  network name, wi fi name, wifi name, wireless name, hotspot name, network, ssid, name,
  connect to, join, wlan name, réseau, netzwerk`);
