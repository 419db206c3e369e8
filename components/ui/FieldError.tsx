import type { ReactNode } from 'react';

import { Notice, type NoticeProps } from './Notice';

/** The inline error under a field. */
export function FieldError(props: Omit<NoticeProps, 'tone' | 'isInline'>): ReactNode {
  return <Notice tone="danger" isInline {...props} />;
}
