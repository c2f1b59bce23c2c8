import type { EditorBridge } from '@10play/tentap-editor';

export interface EditorViewProps {
  editor: EditorBridge;
}
