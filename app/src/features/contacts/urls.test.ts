import { emailUrl, phoneUrl, websiteUrl } from './urls';

test.each([
  ['(907) 555-0142', 'tel:9075550142'],
  ['+1 604.555.0142', 'tel:+16045550142'],
  ['604/555-0142', 'tel:6045550142'],
  ['907-555-0142 ext. 12', 'tel:9075550142,12'],
  ['907-555-0142 / 907-555-0143', 'tel:9075550142'],
  ['unlisted', undefined],
  [null, undefined],
])('the phone number %s dials %s', (phone, url) => {
  expect(phoneUrl(phone)).toBe(url);
});

test('an e-mail address cannot add headers to the message', () => {
  expect(emailUrl('pat@example.com')).toBe('mailto:pat@example.com');
  expect(emailUrl('pat@example.com?bcc=x')).toBe('mailto:pat@example.com%3Fbcc%3Dx');
});

test.each([
  ['www.example.com/about', 'https://www.example.com/about'],
  ['HTTP://example.com', 'http://example.com'],
  ['javascript:alert(1)', undefined],
  ['none', undefined],
])('the website %s opens %s', (website, url) => {
  expect(websiteUrl(website)).toBe(url);
});
