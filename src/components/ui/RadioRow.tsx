import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'leading'> {
  isChecked: boolean;
}

export function RadioRow({ isChecked, ...rowProps }: RadioRowProps): ReactElement {
  const indicator = isChecked ? (
    <Icon name="radiobox-marked" color="primary" />
  ) : (
    <Icon name="radiobox-blank" />
  );
  return <ListRow {...rowProps} role="radio" aria-checked={isChecked} leading={indicator} />;
}
