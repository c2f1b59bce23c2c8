import type { ReactNode } from 'react';

import { NewProjectEditor } from '@/components/projects/editor/NewProjectEditor';
import { Screen } from '@/components/ui/Screen';

export default function NewProjectRoute(): ReactNode {
  return (
    <Screen>
      <NewProjectEditor />
    </Screen>
  );
}
