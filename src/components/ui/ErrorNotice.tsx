import type { ReactElement } from 'react';

import { describeErrorCode, type ErrorCode } from '@/lib/errors/describeError';

import { Notice } from './Notice';

export function ErrorNotice({ errorCode }: { errorCode: ErrorCode }): ReactElement {
  const { title, advice } = describeErrorCode(errorCode);
  return <Notice tone="error" icon="alert-circle-outline" title={title} message={advice} />;
}
