import { type ReactElement, useState } from 'react';

import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Group } from '@/components/ui/Group';
import type { FileItem } from '@/lib/files/FileItem';
import { formatCount } from '@/lib/text/quantities';
import type { ItemSelection } from '@/stores/ItemSelection';

interface ExposedVersionsChoice {
  /** The selected items, followed by their older versions when the user has included them. */
  chosenItems: FileItem[];
  /** Null when removing the selection would make no older version current. */
  checkbox: ReactElement | null;
}

/** The choice that a delete, a move or a rename offers when it would leave an older version as the current one. */
export function useExposedVersions(
  { items, exposedVersions }: ItemSelection,
  verb: string,
): ExposedVersionsChoice {
  const [includesAll, setIncludesAll] = useState(false);
  if (exposedVersions.length === 0) return { chosenItems: items, checkbox: null };

  const subtitle = includesAll
    ? `Includes ${formatCount(exposedVersions.length, 'older version')}.`
    : 'Otherwise an older version becomes the current one.';
  return {
    chosenItems: includesAll ? [...items, ...exposedVersions] : items,
    checkbox: (
      <Group>
        <CheckboxRow
          title={`${verb} all versions`}
          subtitle={subtitle}
          isChecked={includesAll}
          onChange={setIncludesAll}
        />
      </Group>
    ),
  };
}
