import type { ComponentProps, ReactNode } from 'react';

import { getWritingDirection } from '@/models/writingDirection';

import { AppText } from './AppText';

/** A paragraph in the user's language, aligned for its own writing direction. */
export function UserText(props: ComponentProps<typeof AppText> & { children: string }): ReactNode {
  return <AppText direction={getWritingDirection(props.children)} {...props} />;
}
