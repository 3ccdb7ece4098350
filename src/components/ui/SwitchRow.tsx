import type { ReactElement } from 'react';

import { ListRow } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}
