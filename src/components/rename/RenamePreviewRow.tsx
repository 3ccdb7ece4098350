import type { ReactElement } from 'react';

import { ItemIcon } from '@/components/files/ItemIcon';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { describeErrorCode } from '@/lib/errors/describeError';
import type { NameRules } from '@/lib/files/names';
import type { RenameProblem, RenameRow } from '@/lib/rename/createRenamePlanner';
import { describeNameViolation } from '@/lib/text/itemText';

export function RenamePreviewRow({ row, nameRules }: { row: RenameRow; nameRules: NameRules }): ReactElement {
  const { item, newName, isChanged, problem } = row;
  return (
    <ListRow
      accessible
      title={newName}
      isTitleTruncated
      leading={<ItemIcon item={item} />}
      trailing={problem && <Icon name="alert-circle" color="error" />}
    >
      <AppText variant="note" numberOfLines={1} ellipsizeMode="middle">
        {isChanged ? `Was ${item.name}` : 'No change'}
      </AppText>
      {problem && (
        <AppText variant="note" color="error">
          {describeProblem(problem, nameRules)}
        </AppText>
      )}
    </ListRow>
  );
}

function describeProblem(problem: RenameProblem, nameRules: NameRules): string {
  if (problem === 'nameTaken') return describeErrorCode('alreadyExists').title;
  if (problem === 'duplicate') return 'Another item would get the same name';
  return describeNameViolation(problem, nameRules);
}
