import type { ReactElement } from 'react';

import { CheckIndicator } from './CheckIndicator';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckboxRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      trailing={<CheckIndicator isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
    />
  );
}
