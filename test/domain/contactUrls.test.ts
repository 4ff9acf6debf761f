import {buildEmailUrl, buildPhoneUrl} from '../../src/domain/contactUrls';

test.each([
  ['07700 900123', 'sms:+447700900123'],
  ['+44 (0)20 7946 0000', 'sms:+442079460000'],
  ['020 7946 0000 ext. 12', 'sms:02079460000'],
  ['07700 900123 or 07700 900124', 'sms:07700900123'],
  ['900123?body=Hello', 'sms:900123'],
  ['ask at the desk', null],
])('the phone number %j gives %j', (storedNumber, expectedUrl) => {
  expect(buildPhoneUrl('sms', storedNumber, 'GB')).toBe(expectedUrl);
});

test('URL syntax in an address or a subject stays text', () => {
  expect(buildEmailUrl('a?bcc=b@example.com', 'Rose & Crown')).toBe(
    'mailto:a%3Fbcc%3Db@example.com?subject=Rose%20%26%20Crown',
  );
});
