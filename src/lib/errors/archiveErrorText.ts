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
  splitArchive: {
    title: 'This is one part of a split archive',
    advice: 'Bifold can’t join the parts. Try opening it with another app.',
  },
  tooManyEntries: {
    title: 'Too many items for one archive',
    advice: 'Bifold handles up to 200,000 files and folders in an archive.',
  },
  archiveTooLarge: {
    title: 'This archive is too large',
    advice: 'Bifold opens this kind of archive up to 32 GB. Extract it on a computer.',
  },
  dictionaryTooLarge: {
    title: 'This archive needs too much memory',
    advice: 'It was packed with a dictionary over 512 MB. Extract it on a computer.',
  },
  spoolFull: {
    title: 'Not enough space on this phone',
    advice: 'This archive needs temporary space in internal storage. Free some up and try again.',
  },
  engineFailed: {
    title: 'The archive task couldn’t run',
    advice: 'Update Android System WebView, then try again.',
  },
  engineCrashed: {
    title: 'Android stopped the archive task',
    advice: 'Close some apps to free memory, then try again.',
  },
};
