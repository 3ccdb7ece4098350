const STRERROR_TEXT = {
  EACCES: 'Permission denied',
  EFBIG: 'File too large',
  EINVAL: 'Invalid argument',
  EIO: 'I/O error',
  EISDIR: 'Is a directory',
  ENAMETOOLONG: 'File name too long',
  ENOENT: 'No such file or directory',
  ENOSPC: 'No space left on device',
  ENOTDIR: 'Not a directory',
  EPERM: 'Operation not permitted',
  EROFS: 'Read-only file system',
};

export function createNativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

/** As in `FileChannel`, the message holds the `strerror` text and not the errno's name. */
export function createIoException(errno: string) {
  return createNativeError('ERR_UNEXPECTED', `java.io.IOException: ${STRERROR_TEXT[errno]}`);
}
