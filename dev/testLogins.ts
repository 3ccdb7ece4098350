/** The only logins in the project. They are valid only for fake servers and the loopback servers that tests start. */
export interface TestLogin {
  username: string;
  secret: string;
}

/** The password is not ASCII, so that every test exercises its encoding. */
export const SHARE_LOGIN: TestLogin = { username: 'tester', secret: 'test pässword:€' };

/** In the form that Garage requires: `GK` and 24 hex digits, then 64 hex digits. */
export const CLOUD_LOGIN: TestLogin = {
  username: `GK${'0'.repeat(23)}1`,
  secret: '0123456789abcdef'.repeat(4),
};

/** The credentials of the worked examples in AWS's Signature Version 4 reference. */
export const AWS_EXAMPLE_LOGIN: TestLogin = {
  username: 'AKIAIOSFODNN7EXAMPLE',
  secret: 'wJalrXUtnFEMI/K7MDENG/bPxRfiCYEXAMPLEKEY',
};

/** The credentials of the worked example in RFC 7616, HTTP Digest Access Authentication. */
export const RFC_7616_EXAMPLE_LOGIN: TestLogin = { username: 'Mufasa', secret: 'Circle of Life' };

/** Accepted by no server. */
export const WRONG_SECRET = 'wrong-secret';

/** Authenticates the `garage` command to the single-node Garage server that tests start. */
export const GARAGE_RPC_SECRET = 'f'.repeat(64);
