import { listTrackerFamilies } from './listTrackerFamilies';

function findFamily(name) {
  return listTrackerFamilies().find(family => family.name === name);
}

test('lists at least 150 families', () => {
  expect(listTrackerFamilies().length).toBeGreaterThanOrEqual(150);
});

test('sorts distinct names ignoring case', () => {
  const names = listTrackerFamilies().map(({ name }) => name.toLowerCase());
  expect(names).toEqual([...new Set(names)].sort());
});

test('marks a prefix key with an asterisk', () => {
  expect(findFamily('Campaign tags').keys).toContain('utm_*');
});

test('lists the hosts of a site family', () => {
  expect(findFamily('Spotify')).toMatchObject({
    hosts: ['spotify.com', 'spotify.link'],
    isGlobal: false,
  });
});

test('a family with global and site rules is global', () => {
  expect(findFamily('Facebook')).toMatchObject({
    hosts: expect.arrayContaining(['facebook.com']),
    isGlobal: true,
  });
});
