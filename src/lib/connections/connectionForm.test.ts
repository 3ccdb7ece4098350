import { CLOUD_LOGIN, SHARE_LOGIN } from '../../../dev/testLogins';
import { type ConnectionFields, createConnectionFormSchema, isUnencryptedAddress } from './connectionForm';

const SHARE = {
  kind: 'share',
  name: 'NAS',
  endpoint: 'nas.local',
  container: '',
  rootPath: '',
  ...SHARE_LOGIN,
};
const CLOUD = {
  kind: 'cloud',
  name: 'Cloud',
  endpoint: 's3.test',
  container: 'photos',
  rootPath: '',
  ...CLOUD_LOGIN,
};

function parseFields(fields: Partial<ConnectionFields>, { isEditing = false } = {}) {
  return createConnectionFormSchema({ isEditing }).safeParse(fields);
}

function getMessages(fields: Partial<ConnectionFields>) {
  return Object.fromEntries(parseFields(fields).error.issues.map(({ path, message }) => [path[0], message]));
}

describe('the address', () => {
  it.each([
    ['nas.local:5006', 'https://nas.local:5006'],
    ['HTTPS://Host/', 'https://host'],
    ['  nas.local ', 'https://nas.local'],
    ['http://192.168.1.2:80', 'http://192.168.1.2'],
    ['https://host:443/?next=1#top', 'https://host'],
    ['[FD00::1]:5006', 'https://[fd00::1]:5006'],
    ['fd00::1', 'https://[fd00::1]'],
    ['davs://nas.local', 'https://nas.local'],
    ['bücher.test', 'https://xn--bcher-kva.test'],
  ])('%j becomes %s', (endpoint, expectedEndpoint) => {
    expect(parseFields({ ...SHARE, endpoint }).data.endpoint).toBe(expectedEndpoint);
  });

  it.each([
    [' HTTP://nas.local', true],
    ['https://nas.local', false],
    ['nas.local:80', false],
  ])('%j is unencrypted: %s', (address, isExpectedUnencrypted) => {
    expect(isUnencryptedAddress(address)).toBe(isExpectedUnencrypted);
  });
});

/** Each row holds the typed address, container and root path, and then the expected ones. */
const LOCATIONS = [
  [SHARE, ['host', '/dav/', '\\Photos\\2024\\'], ['https://host', 'dav', '/Photos/2024']],
  [SHARE, ['host', '', '//a//b/'], ['https://host', '', '/a/b']],
  [SHARE, ['host/My%20Files/100%', '', ''], ['https://host', 'My Files/100%', '/']],
  [SHARE, ['host/dav/', 'dav', ''], ['https://host', 'dav', '/']],
  [SHARE, ['host/webdav', 'media', ''], ['https://host', 'webdav/media', '/']],
  [SHARE, ['host/dav', 'dav/media', ''], ['https://host', 'dav/media', '/']],
  [SHARE, ['host/dav/Photos', 'dav', 'Photos'], ['https://host', 'dav', '/Photos']],
  [SHARE, ['host', 'media', 'media'], ['https://host', 'media', '/media']],
  [CLOUD, ['host/photos', 'photos', ''], ['https://host', 'photos', '/']],
  [CLOUD, ['host/photos/2024/', '', ''], ['https://host', 'photos', '/2024']],
  [CLOUD, ['host', ' s3://photos/2024 ', 'May'], ['https://host', 'photos', '/2024/May']],
  [CLOUD, ['s3://photos/2024', '', ''], ['https://s3.amazonaws.com', 'photos', '/2024']],
  [CLOUD, ['photos.s3.amazonaws.com/2024', '', ''], ['https://photos.s3.amazonaws.com', 'photos', '/2024']],
  [
    CLOUD,
    ['photos.s3.amazonaws.com/photos', '', ''],
    ['https://photos.s3.amazonaws.com', 'photos', '/photos'],
  ],
  [CLOUD, ['photos.minio.test', 'photos', ''], ['https://photos.minio.test', 'photos', '/']],
  [CLOUD, ['host/storage/v1/s3', 'photos', ''], ['https://host/storage/v1/s3', 'photos', '/']],
].map(([fields, [endpoint, container, rootPath], expectedLocation]) => ({
  ...fields,
  endpoint,
  container,
  rootPath,
  expectedLocation,
}));

describe.each(LOCATIONS)(
  'a $kind typed as $endpoint, $container, $rootPath',
  ({ expectedLocation, ...fields }) => {
    it('is normalized', () => {
      const { endpoint, container, rootPath } = parseFields(fields).data;

      expect([endpoint, container, rootPath]).toEqual(expectedLocation);
    });

    it('is unchanged when it is edited and saved again', () => {
      const savedFields = parseFields(fields).data;

      expect(parseFields(savedFields).data).toEqual(savedFields);
    });
  },
);

describe('the credentials', () => {
  it('trims an access key and a secret key', () => {
    const fields = { ...CLOUD, username: ` ${CLOUD.username} `, secret: `${CLOUD.secret}\n` };

    expect(parseFields(fields).data).toMatchObject(CLOUD_LOGIN);
  });

  it('keeps the spaces around a password', () => {
    const secret = ` ${SHARE.secret} `;

    expect(parseFields({ ...SHARE, secret }).data.secret).toBe(secret);
  });

  it.each([{ username: '' }, { username: 'guest' }])('accepts a share with %j and no password', (login) => {
    expect(parseFields({ ...SHARE, ...login, secret: '' }).success).toBe(true);
  });

  it('accepts an empty secret key when editing', () => {
    expect(parseFields({ ...CLOUD, secret: '' }, { isEditing: true }).success).toBe(true);
  });
});

it.each([
  [SHARE, 'nas.local'],
  [CLOUD, 'photos'],
])('derives an empty name from the location (%#)', (fields, expectedName) => {
  expect(parseFields({ ...fields, name: ' ' }).data.name).toBe(expectedName);
});

it.each([
  ['endpoint', ' ', SHARE, /Enter the server’s address/],
  ['endpoint', 'smb://nas', SHARE, /not SMB/],
  ['endpoint', '\\\\nas\\media', SHARE, /not SMB/],
  ['endpoint', 'ftp://nas', SHARE, /must start with/],
  ['endpoint', 'my nas', SHARE, /doesn’t look like an address/],
  ['endpoint', 'nas:99999', SHARE, /doesn’t look like an address/],
  ['endpoint', 'https:/nas', SHARE, /doesn’t look like an address/],
  ['endpoint', 'https://tester@nas', SHARE, /Take the sign-in out/],
  ['container', '../etc', SHARE, /can’t contain/],
  ['container', 'https://nas/dav', SHARE, /only the name/],
  ['container', '', CLOUD, /Enter the bucket’s name/],
  ['container', 'my photos', CLOUD, /only letters/],
  ['rootPath', 'a\\..\\b', SHARE, /can’t contain/],
  ['username', '', SHARE, /Enter the username/],
  ['username', 'a:b', SHARE, /colon/],
  ['username', '', CLOUD, /Enter the access key/],
  ['username', 'clé', CLOUD, /no spaces/],
  ['secret', ' ', CLOUD, /Enter the secret key/],
])('reports %s=%j at that field only', (fieldName, value, fields, expectedMessage) => {
  expect(getMessages({ ...fields, [fieldName]: value })).toEqual({
    [fieldName]: expect.stringMatching(expectedMessage),
  });
});

it('refuses a bucket that differs from the one in the host name', () => {
  expect(getMessages({ ...CLOUD, endpoint: 'videos.s3.amazonaws.com' })).toEqual({
    container: 'The address is for the bucket “videos”.',
  });
});
