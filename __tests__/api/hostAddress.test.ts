import { parseHostAddress, parsePairingLink } from '../../src/api/hostAddress';

test.each([
  ['100.64.0.7:6649', 'http://100.64.0.7:6649'],
  [' 192.168.1.20 ', 'http://192.168.1.20:6649'],
  ['192.168.1.20 : 7000/', 'http://192.168.1.20:7000'],
  ['HTTP://Studio-Mac.local:6649/', 'http://studio-mac.local:6649'],
  ['studio-mac', 'http://studio-mac:6649'],
  ['studio.tail1234.ts.net', 'http://studio.tail1234.ts.net:6649'],
  ['[fd7a:115c:a1e0::1]:6649', 'http://[fd7a:115c:a1e0::1]:6649'],
  ['moggy.example.com', 'https://moggy.example.com'],
  ['https://example.com/moggy/', 'https://example.com/moggy'],
])('%j is read as %s', (input, baseUrl) => {
  expect(parseHostAddress(input)).toEqual({ baseUrl });
});

test.each([
  'http://example.com',
  'http://203.0.113.9:6649',
  'http://3405803785',
  'http://192.168.1.20.example.com',
])('plain HTTP to the public address %s is refused', input => {
  expect(parseHostAddress(input).error).toMatch(/public internet/);
});

test.each(['', 'ftp://10.0.0.2', '10.0.0.2:99999', '10.0.0.2:port', 'http://10.0.0.2@example.com'])(
  '%j is refused with an example',
  input => {
    expect(parseHostAddress(input).error).toMatch(/such as/);
  },
);

test('a pairing link gives its address and code', () => {
  const link = 'moggy://pair?url=http%3A%2F%2F100.64.0.7%3A6649&code=012345';

  expect(parsePairingLink(link)).toEqual({ url: 'http://100.64.0.7:6649', code: '012345' });
});

test('another QR code is not a pairing link', () => {
  expect(parsePairingLink('https://example.com/?url=a&code=b')).toBeUndefined();
});
