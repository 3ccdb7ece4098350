import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface LinkRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  onPress(): void;
}

/** A row that leads to a dialog or another page. */
export function LinkRow({ value, ...rowProps }: LinkRowProps): ReactElement {
  const trailing = (
    <>
      {value && <AppText variant="secondary">{value}</AppText>}
      <Icon name="chevron-right" size={20} />
    </>
  );
  return <ListRow {...rowProps} trailing={trailing} />;
}
