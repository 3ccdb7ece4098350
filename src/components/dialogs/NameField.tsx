import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useServices';
import { describeErrorCode } from '@/lib/errors/describeError';
import type { DirectoryLocation } from '@/lib/files/FileItem';
import { findNewNameError } from '@/lib/files/findNewNameError';

interface NameFieldProps<Values extends FieldValues> extends TextFieldProps<Values, Values> {
  /** Where the named item will be. A pane shows it, so its listing is loaded. */
  directory: DirectoryLocation;
  /** For a rename, the item's path. Its own name does not count as taken. */
  ownPath?: string;
  /** How many leading characters start selected, so that typing replaces them. */
  selectedLength?: number;
  /** Turns the trimmed text into the name that will be used. */
  completeName?(text: string): string;
}

/** A field for the name of a file or directory. It validates the trimmed text. */
export function NameField<Values extends FieldValues>({
  directory,
  ownPath,
  selectedLength,
  completeName = (text) => text,
  ...fieldProps
}: NameFieldProps<Values>): ReactElement {
  const { listings, volumes } = useServices();
  const [selection, setSelection] = useState(selectedLength ? { start: 0, end: selectedLength } : undefined);

  function findError(text: string): string | null {
    const volume = volumes.findVolume(directory.volumeId);
    if (!volume?.writable) return describeErrorCode(volume ? 'readOnly' : 'volumeUnavailable').title;
    const otherItems = listings.getItems(directory).filter((item) => item.path !== ownPath);
    return findNewNameError(completeName(text.trim()), {
      directoryPath: directory.path,
      rules: volume.provider.traits,
      otherItems,
    });
  }

  return (
    <TextField
      {...fieldProps}
      findError={findError}
      selection={selection}
      onSelectionChange={() => setSelection(undefined)}
      submitBehavior="submit"
    />
  );
}
