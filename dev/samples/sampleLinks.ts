export const DEMO_LINK =
  'https://shop.example/item?id=7&utm_source=news&utm_medium=email&fbclid=IwAR2xK9';

export const SAMPLE_SHARE =
  'https://news.example/p?x=1&gclid=Z9&utm_campaign=q%26a#top';

export const SAMPLE_LINKS = [
  {
    name: 'Newsletter',
    url: 'https://journal.example/night-trains?utm_source=weekly&utm_medium=email&utm_campaign=spring&mc_cid=8f21c07d3e&mc_eid=41b9a6c2f0',
  },
  {
    name: 'Ad',
    url: 'https://outdoor.example/tents?size=2&gclid=Cj0KCQiA4NWrBhD&msclkid=5d1e7a90c3',
  },
  {
    name: 'Video',
    url: 'https://youtu.be/aB3dE5fG7hI?si=Xk29LmQp0TzR4vWc&t=42',
  },
  {
    name: 'Redirect',
    url: 'https://www.google.com/url?q=https%3A%2F%2Frecipes.example%2Framen%3Futm_source%3Dsearch&sa=D&usg=AOvVaw1x',
  },
  { name: 'Clean', url: 'https://example.org/a?b=1' },
];
