import { z } from 'zod';

import { connectionSchema } from './Connection';
import { type AddressViolation, parseAddress, splitTypedPath } from './parseAddress';
import {
  findBucketInHostname,
  type RemoteLocation,
  resolveBucketLocation,
  resolveShareLocation,
} from './resolveLocation';

const fieldsSchema = connectionSchema
  .pick({ kind: true, name: true, endpoint: true, container: true, rootPath: true, username: true })
  .extend({ secret: z.string() });

/** The schema's input is the text as typed. Its output is the normalized fields of a `Connection`. */
export type ConnectionFields = z.infer<typeof fieldsSchema>;

type FieldMessages = Partial<Record<keyof ConnectionFields, string>>;

const ADDRESS_MESSAGES: Record<AddressViolation, string> = {
  empty: 'Enter the server’s address.',
  smb: 'Bifold connects with WebDAV, not SMB. Turn on WebDAV on the server and enter that address.',
  unsupportedScheme: 'The address must start with https:// or http://.',
  malformed: 'This doesn’t look like an address. Try one like files.example.com:5006.',
  hasCredentials: 'Take the sign-in out of the address and enter it below.',
};

/** Wider than AWS's rule for new buckets: older buckets and other providers allow capitals and underscores. */
const BUCKET_NAME = /^[a-z\d][\w.:-]*$/i;
/** Printable ASCII without the space and the comma, which delimit it in the Authorization header. */
const ACCESS_KEY = /^[!-+\--~]+$/;

/** When `isEditing`, an empty secret is valid and means that the saved one stays. */
export function createConnectionFormSchema({
  isEditing,
}: {
  isEditing: boolean;
}): z.ZodType<ConnectionFields, ConnectionFields> {
  return fieldsSchema.transform((typedFields, context) => {
    const fields = normalizeFields(typedFields);
    const messages = { ...validateLocation(typedFields, fields), ...validateCredentials(fields, isEditing) };
    for (const [fieldName, message] of Object.entries(messages)) {
      if (message) context.addIssue({ code: 'custom', path: [fieldName], message });
    }
    return fields;
  });
}

/** True when the form should say that the connection is not encrypted. */
export function isUnencryptedAddress(typedAddress: string): boolean {
  return /^http:\/\//i.test(typedAddress.trim());
}

function normalizeFields(typedFields: ConnectionFields): ConnectionFields {
  const { kind, name, username, secret } = typedFields;
  const address = parseAddress(typedFields.endpoint);
  const credentials = {
    username: username.trim(),
    // Spaces can be part of a password, but around a secret key they come from pasting.
    secret: kind === 'cloud' ? secret.trim() : secret,
  };
  if (typeof address === 'string') return { ...typedFields, ...credentials };

  const resolveLocation = kind === 'cloud' ? resolveBucketLocation : resolveShareLocation;
  const location = resolveLocation({
    address,
    containerSegments: splitTypedPath(typedFields.container.replace(/^\s*s3:\/\//i, '')),
    rootSegments: splitTypedPath(typedFields.rootPath),
  });
  const defaultName = kind === 'cloud' ? location.container : address.hostname;
  return { kind, name: name.trim() || defaultName, ...location, ...credentials };
}

function validateLocation(typedFields: ConnectionFields, { container }: RemoteLocation): FieldMessages {
  const address = parseAddress(typedFields.endpoint);
  const messages = {
    container: validatePath(typedFields.container),
    rootPath: validatePath(typedFields.rootPath),
  };
  if (typeof address === 'string') return { ...messages, endpoint: ADDRESS_MESSAGES[address] };
  if (typedFields.kind === 'cloud') messages.container ??= validateBucket(container, address.hostname);
  return messages;
}

function validatePath(typedPath: string): string | undefined {
  if (/https?:\/\//i.test(typedPath)) return 'Enter only the name here. The address has its own field.';
  return splitTypedPath(typedPath).includes('..') ? 'A path can’t contain “..”.' : undefined;
}

function validateBucket(bucket: string, hostname: string): string | undefined {
  if (bucket === '') return 'Enter the bucket’s name.';
  if (!BUCKET_NAME.test(bucket)) return 'A bucket’s name has only letters, numbers, dots and hyphens.';
  const addressedBucket = findBucketInHostname(hostname) ?? bucket;
  return addressedBucket === bucket ? undefined : `The address is for the bucket “${addressedBucket}”.`;
}

function validateCredentials(
  { kind, username, secret }: ConnectionFields,
  isEditing: boolean,
): FieldMessages {
  const messages: FieldMessages = {};
  if (kind === 'share') {
    if (username === '' && secret !== '') messages.username = 'Enter the username for this password.';
    if (username.includes(':')) messages.username = 'A username can’t contain a colon.';
    return messages;
  }
  if (username === '') messages.username = 'Enter the access key.';
  else if (!ACCESS_KEY.test(username)) messages.username = 'An access key has no spaces, commas or accents.';
  if (secret === '' && !isEditing) messages.secret = 'Enter the secret key.';
  return messages;
}
