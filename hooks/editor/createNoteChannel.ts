import { CoreEditorActionType, type CoreMessages } from '@10play/tentap-editor';
import { v4 as generateUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createNote, getDisplayDocument } from '@/models/note';
import { noteDocumentSchema } from '@/models/richText';
import type { DraftSession } from '@/services/editor/draftSession';

import type { PageMessage } from './editorPage';

export const NOTE_READ_TIMEOUT_MS = 3000;

interface PageState {
  isReady: boolean;
  /** Increases whenever a page becomes ready. Each page needs its styles and scripts. */
  loadCount: number;
  isFocused: boolean;
  contentHeight: number;
}

/** Keeps the draft's note equal to the document in the editor's page. */
export interface NoteChannel {
  store: Omit<StoreApi<PageState>, 'setState'>;
  handleMessage: (json: string) => void;
  /** Ignores the page until it is ready again. */
  resetPage: () => void;
  /** Resolves once the draft has every keystroke. Rejects if a reported change is unreadable. */
  readNote: () => Promise<void>;
}

// tentap's own getJSON has no timeout and retains every result, so the channel sends that message.
export function createNoteChannel(
  session: DraftSession,
  sendAction: (action: CoreMessages) => void,
): NoteChannel {
  const store = createStore<PageState>(() => ({
    isReady: false,
    loadCount: 0,
    isFocused: false,
    contentHeight: 0,
  }));
  const initialNote = session.store.getState().draft.content.note;
  const pendingRequests = new Map<string, () => void>();
  let hasUnreadChange = false;

  /** Resolves on the reply or the timeout. */
  function requestDocument(): Promise<void> {
    return new Promise((resolve) => {
      const messageId = generateUuid();
      const timer = setTimeout(completeRequest, NOTE_READ_TIMEOUT_MS);
      function completeRequest(): void {
        clearTimeout(timer);
        pendingRequests.delete(messageId);
        resolve();
      }
      pendingRequests.set(messageId, completeRequest);
      sendAction({ type: CoreEditorActionType.GetJSON, payload: { messageId } });
    });
  }

  function receiveDocument(content: object): void {
    // The page may normalize an unedited note, which must not count as a change.
    if (!hasUnreadChange) return;
    const { data: document } = noteDocumentSchema.safeParse(content);
    if (!document) return;
    hasUnreadChange = false;
    session.updateContent({ note: createNote(document) });
  }

  function initializePage(): void {
    // A reloaded page starts with the initial note again.
    const { note } = session.store.getState().draft.content;
    if (note !== initialNote) {
      const payload = { content: getDisplayDocument(note) };
      sendAction({ type: CoreEditorActionType.SetContent, payload });
    }
    store.setState(({ loadCount }) => ({ isReady: true, loadCount: loadCount + 1 }));
  }

  function resetPage(): void {
    hasUnreadChange = false;
    pendingRequests.forEach((completeRequest) => completeRequest());
    store.setState({ isReady: false, isFocused: false, contentHeight: 0 });
  }

  function handleMessage(json: string): void {
    const message: CoreMessages | PageMessage = JSON.parse(json);
    if (message.type === CoreEditorActionType.EditorReady) initializePage();
    if (!store.getState().isReady) return;

    switch (message.type) {
      case 'page-loading':
        resetPage();
        break;
      case 'content-height':
        store.setState({ contentHeight: message.payload });
        break;
      case CoreEditorActionType.StateUpdate:
        store.setState({ isFocused: message.payload.isFocused });
        break;
      case CoreEditorActionType.ContentUpdate:
        hasUnreadChange = true;
        // Messages arrive in order, so the reply to a pending request includes this change.
        if (pendingRequests.size === 0) void requestDocument();
        break;
      case CoreEditorActionType.SendJSONToNative:
        receiveDocument(message.payload.content);
        pendingRequests.get(message.payload.messageId)?.();
        break;
    }
  }

  async function readNote(): Promise<void> {
    if (!store.getState().isReady) return;
    await requestDocument();
    if (hasUnreadChange) {
      throw new Error(`The page returned no valid document within ${NOTE_READ_TIMEOUT_MS} ms`);
    }
  }

  return { store, handleMessage, resetPage, readNote };
}
