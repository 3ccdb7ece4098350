import { RFC_7616_EXAMPLE_LOGIN } from '../../../../dev/testLogins';
import { createDigestAuthorization, parseDigestChallenge } from './digestAuth';

const RFC_REQUEST = {
  method: 'GET',
  target: '/dir/index.html',
  username: RFC_7616_EXAMPLE_LOGIN.username,
  password: RFC_7616_EXAMPLE_LOGIN.secret,
  nonceCount: 1,
  clientNonce: 'f2/wE4q74E6zIJEtWaHKaf5wv/H5QzzpXusqGemxURZJ',
};

function parseRfcChallenge(algorithm: string) {
  return parseDigestChallenge(
    `Digest realm="http-auth@example.org", qop="auth, auth-int", algorithm=${algorithm}, ` +
      'nonce="7ypf/xlj9XXwfDPEoM4URrv/xwf94BcCAzFZH4GiTo0v"',
  );
}

it.each([
  ['MD5', '8ca523f5e9506fed4657c9700eebdbec'],
  ['SHA-256', '753927fa0e85d155564e2e272a28d1802ca10daf4496794697cf8db5856cb6c1'],
])('computes the %s response of the example in RFC 7616', (algorithm, expectedResponse) => {
  expect(createDigestAuthorization(parseRfcChallenge(algorithm), RFC_REQUEST)).toContain(
    `response="${expectedResponse}"`,
  );
});

it.each([
  ['DOMAIN\\a"b', 'username="DOMAIN\\\\a\\"b"'],
  ['ä b', "username*=UTF-8''%C3%A4%20b"],
])('escapes the username %j', (username, expectedParameter) => {
  expect(createDigestAuthorization(parseRfcChallenge('MD5'), { ...RFC_REQUEST, username })).toContain(
    expectedParameter,
  );
});

it('takes the first supported challenge among several', () => {
  const header =
    'Negotiate, Digest nonce="1", algorithm=SHA-512-256, Digest realm="a, \\"b\\"", nonce="2", Basic realm="c"';

  expect(parseDigestChallenge(header)).toMatchObject({ realm: 'a, "b"', nonce: '2', algorithm: 'MD5' });
});

it('finds no challenge in a header for another scheme', () => {
  expect(parseDigestChallenge('Basic realm="Digest nonce=1"')).toBeNull();
});
