import type { ArchiveErrorCode } from '@/lib/archives/ArchiveError';

import type { ErrorText } from './ErrorText';

export const ARCHIVE_ERROR_TEXT: Record<ArchiveErrorCode, ErrorText> = {
  wrongPassword: { title: 'Wrong password', advice: 'Check the password and try again.' },
  passwordRequired: { title: 'This archive needs a password', advice: 'Enter it to continue.' },
  damagedArchive: { title: 'This archive is damaged', advice: 'Download or copy it again.' },
  unsupportedArchive: {
    title: 'Bifold can’t open this kind of archive',
    advice: 'Try opening it with another app.',
  },
  engineCrashed: {
    title: 'Android stopped the archive task',
    advice: 'Close some apps to free memory, then try again.',
  },
};
