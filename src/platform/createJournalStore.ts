import { Directory, File, Paths } from 'expo-file-system';

import type { JournalStore } from '@/lib/storage/JournalStore';
import { VolumeError } from '@/lib/volumes/VolumeError';

import { findVolumeErrorCode } from './nativeErrors';

export function createJournalStore(): JournalStore {
  const directory = new Directory(Paths.document, 'journal');

  return {
    async appendText(name, text) {
      try {
        const file = new File(directory, name);
        if (!file.exists) file.create({ intermediates: true });
        await file.write(text, { append: true });
      } catch (error) {
        const message = `Cannot append to journal name=${name}`;
        throw new VolumeError(findVolumeErrorCode(error) ?? 'io', message, { cause: error });
      }
    },

    readText: (name) => new File(directory, name).text(),

    listNames: async () => (directory.exists ? directory.list().map((file) => file.name) : []),

    async deleteFile(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
  };
}
