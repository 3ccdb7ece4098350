import { z } from 'zod';

export const connectionSchema = z.object({
  id: z.string(),
  kind: z.enum(['share', 'cloud']),
  name: z.string(),
  /** Scheme, host and port, such as `https://nas.local:5006`. For a bucket, also any path that precedes it. */
  endpoint: z.string(),
  /** The share's path on the server, or the bucket's name. */
  container: z.string(),
  /** The directory within the container that the volume shows as its root. */
  rootPath: z.string(),
  /** The user name or access key. */
  username: z.string(),
  /** The key of the password or secret key in secure storage. */
  secretRef: z.string(),
  createdAt: z.number(),
  lastOkAt: z.number().nullable(),
});

export type Connection = z.infer<typeof connectionSchema>;

/** Resolves to null when secure storage has lost the secret. */
export type SecretReader = () => Promise<string | null>;
