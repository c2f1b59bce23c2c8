import type { EditorBridge } from '@10play/tentap-editor';

export interface EditorViewProps {
  editor: EditorBridge;
  /** Whether the note overflows the view, so that a drag must scroll it and not the screen. */
  isScrollable: boolean;
  /** Receives the JSON of every message from the page, in order. */
  onMessage: (json: string) => void;
  /** Called when the system terminates the process that renders the page. */
  onTerminate: () => void;
}
