import type { ReactElement } from 'react';

import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Group } from '@/components/ui/Group';
import { formatCount } from '@/lib/text/quantities';
import type { ItemSelection } from '@/stores/ItemSelection';

interface AllVersionsCheckboxProps {
  selection: ItemSelection;
  verb: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** Shown only when a delete, a move or a rename would leave an older version as the current one. */
export function AllVersionsCheckbox({
  selection: { exposedVersions },
  verb,
  isChecked,
  onChange,
}: AllVersionsCheckboxProps): ReactElement | null {
  if (exposedVersions.length === 0) return null;

  const subtitle = isChecked
    ? `Includes ${formatCount(exposedVersions.length, 'older version')}.`
    : 'Otherwise an older version becomes the current one.';
  return (
    <Group>
      <CheckboxRow
        title={`${verb} all versions`}
        subtitle={subtitle}
        isChecked={isChecked}
        onChange={onChange}
      />
    </Group>
  );
}
