import { createMailUrl, createMapsUrls, createPhoneUrl } from './contactLinks';

test('iOS routes through Apple Maps', () => {
  expect(createMapsUrls('7 Quay Road', 'ios')).toEqual([
    'https://maps.apple.com/?daddr=7%20Quay%20Road',
  ]);
});

test('Android tries the default maps app, then Google Maps on the web', () => {
  expect(createMapsUrls('7 Quay Road', 'android')).toEqual([
    'geo:0,0?q=7%20Quay%20Road',
    'https://www.google.com/maps/dir/?api=1&destination=7%20Quay%20Road',
  ]);
});

test.each([
  [' 7 Quay Road\n  Portland ', '7%20Quay%20Road%20Portland'],
  ['Unit #4 (rear) & yard', 'Unit%20%234%20%28rear%29%20%26%20yard'],
  ['Königstraße 1', 'K%C3%B6nigstra%C3%9Fe%201'],
])('the address %j is one query value', (address, expected) => {
  expect(createMapsUrls(address, 'android')[0]).toBe(`geo:0,0?q=${expected}`);
});

test.each([
  ['(503) 555-0142', 'tel:5035550142'],
  ['+1 503.555.0142', 'tel:+15035550142'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['(+49) 30 901820', 'tel:+4930901820'],
  ['030/901820', 'tel:030901820'],
  ['555-0142 ext. 12', 'tel:5550142,12'],
  ['555-0142x12', 'tel:5550142,12'],
  ['Office 555-0142, mobile 555-0199', 'tel:5550142'],
  ['555-0142 / 555-0199', 'tel:5550142'],
  ['555-0142, fax 555-0199', 'tel:5550142'],
])('the phone %j links to %s', (phone, expected) => {
  expect(createPhoneUrl(phone)).toBe(expected);
});

test('a mail link carries its subject', () => {
  expect(createMailUrl('dana@northside.example', 'Job #4 & more')).toBe(
    'mailto:dana@northside.example?subject=Job%20%234%20%26%20more',
  );
});

test('an e-mail address cannot add headers to a mail link', () => {
  expect(createMailUrl('a?bcc=b@shop.example')).toBe('mailto:a%3Fbcc%3Db@shop.example');
});
