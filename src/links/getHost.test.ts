import { getHost } from './getHost';

test.each([
  ['HTTPS://WWW.A.Example/Path', 'www.a.example'],
  ['https://user:p@ss@a.example:8443/', 'a.example'],
  ['https://a.example?mail=a@b.example', 'a.example'],
  ['https://a.example\\@b.example/', 'a.example'],
  ['https://a.example./', 'a.example'],
  ['http://[2001:db8::1]:8080/', '[2001:db8::1]'],
  ['not a link', ''],
])('the host of %s is %j', (url, host) => {
  expect(getHost(url)).toBe(host);
});
