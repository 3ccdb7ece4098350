import type { VolumeErrorCode } from '@/lib/volumes/VolumeError';

import type { ErrorText } from './ErrorText';

export const VOLUME_ERROR_TEXT: Record<VolumeErrorCode, ErrorText> = {
  notFound: { title: 'No longer there', advice: 'It was moved, renamed or deleted.' },
  alreadyExists: { title: 'That name is already taken', advice: 'Choose another name.' },
  notEmpty: { title: 'The folder isn’t empty', advice: 'It was left where it is.' },
  invalidName: { title: 'That name isn’t allowed here', advice: 'Choose another name.' },
  accessDenied: { title: 'Access denied', advice: 'Bifold doesn’t have permission for this location.' },
  readOnly: {
    title: 'This location is read-only',
    advice: 'Files here can be opened and copied, but not changed.',
  },
  locked: { title: 'The file is in use', advice: 'Close it on your other devices and try again.' },
  grantRevoked: {
    title: 'Access to the SD card was turned off',
    advice: 'Allow it again to see your files.',
  },
  volumeUnavailable: { title: 'This storage isn’t available', advice: 'If it’s an SD card, put it back in.' },
  diskFull: { title: 'Not enough space', advice: 'Free up some space and try again.' },
  fileTooLarge: {
    title: 'The file is too large for this location',
    advice: 'Many SD cards can’t hold a file over 4 GB, and servers can set a limit too.',
  },
  sizeMismatch: { title: 'The copy was incomplete', advice: 'The original is untouched. Try again.' },
  sourceChanged: {
    title: 'The file changed while it was being read',
    advice: 'Try again when nothing is editing it.',
  },
  unsupported: { title: 'This location can’t do that', advice: 'Copy the item somewhere else first.' },
  io: { title: 'The storage reported an error', advice: 'Check the storage and try again.' },
  offline: { title: 'Offline', advice: 'Connect to a network and try again.' },
  unreachable: { title: 'Can’t reach the server', advice: 'Check the address, and that the server is on.' },
  timeout: { title: 'The server took too long to answer', advice: 'Check your connection and try again.' },
  serverBusy: { title: 'The server is busy', advice: 'Try again in a moment.' },
  certificate: {
    title: 'The server’s certificate isn’t trusted',
    advice: 'Check the address, or install its certificate authority in Android’s settings.',
  },
  tlsHandshake: {
    title: 'The server didn’t accept an encrypted connection',
    advice: 'Check the port. If the server has no encryption, start its address with http://.',
  },
  crossOriginRedirect: {
    title: 'The server points to another address',
    advice: 'Enter that address instead. Your sign-in wasn’t sent there.',
  },
  clockSkew: { title: 'This phone’s clock is wrong', advice: 'Correct the date and time, then try again.' },
  secretMissing: { title: 'Sign in again', advice: 'The saved password is no longer on this phone.' },
  containerNotFound: {
    title: 'No such bucket or path',
    advice: 'Check the share or bucket, and the root path.',
  },
  notWebDav: {
    title: 'This isn’t a WebDAV server',
    advice: 'Check the address, port and share, and that WebDAV is turned on.',
  },
  notS3: { title: 'This isn’t an S3 server', advice: 'Check the endpoint and its port.' },
  invalidResponse: {
    title: 'The server’s answer couldn’t be read',
    advice: 'If this network has a sign-in page, open it first.',
  },
  serverError: { title: 'The server reported an error', advice: 'Try again in a moment.' },
};
