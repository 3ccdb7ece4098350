import type { Connection } from '@/lib/connections/Connection';

/** What each kind of connection calls itself and its fields. */
export const CONNECTION_TEXT = {
  share: {
    title: 'Network share',
    protocol: 'WebDAV',
    nameExample: 'Home NAS',
    endpoint: 'Host',
    endpointExample: 'nas.local:5006',
    container: 'Share',
    username: 'Username',
    secret: 'Password',
    accessDeniedAdvice: 'Check the username and password.',
  },
  cloud: {
    title: 'Cloud bucket',
    protocol: 'S3-compatible',
    nameExample: 'Photo archive',
    endpoint: 'Endpoint',
    endpointExample: 's3.example.com',
    container: 'Bucket',
    username: 'Access key',
    secret: 'Secret key',
    accessDeniedAdvice: 'Check both keys.',
  },
};

/** `Network share · nas.local`, `Cloud bucket · family-photos`. */
export function describeConnection({ kind, endpoint, container }: Connection): string {
  const addressText = kind === 'cloud' ? container : endpoint.replace(/^https?:\/\//, '');
  return `${CONNECTION_TEXT[kind].title} · ${addressText}`;
}
