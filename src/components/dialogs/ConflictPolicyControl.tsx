import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ConflictPolicy } from '@/lib/jobs/JobRequest';

export const CONFLICT_POLICY_LABEL = 'If a name is already taken';

const OPTIONS: { value: ConflictPolicy; label: string }[] = [
  { value: 'skip', label: 'Skip' },
  { value: 'overwrite', label: 'Overwrite' },
  { value: 'keepBoth', label: 'Keep both' },
];

interface ConflictPolicyControlProps {
  value: ConflictPolicy;
  onChange(value: ConflictPolicy): void;
}

export function ConflictPolicyControl(controlProps: ConflictPolicyControlProps): ReactElement {
  return <SegmentedControl label={CONFLICT_POLICY_LABEL} options={OPTIONS} {...controlProps} />;
}
