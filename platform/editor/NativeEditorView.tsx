import { RichText } from '@10play/tentap-editor';
import type { ReactNode } from 'react';

import type { EditorViewProps } from '@/hooks/platformComponents/editorViewProps';

export function NativeEditorView({ editor }: EditorViewProps): ReactNode {
  return <RichText editor={editor} />;
}
