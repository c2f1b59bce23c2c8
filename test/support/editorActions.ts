import { screen } from 'expo-router/testing-library';
import { WebView } from 'react-native-webview';

import { createNote, createPlainDocument } from '@/models/note';

import { advanceTime, renderApp } from './renderApp';

/** tentap configures the page this long after mounting, and warns if it has unmounted. */
const ANDROID_SETUP_DELAY_MS = 200;

export function getWebView() {
  return screen.UNSAFE_getByType(WebView).instance;
}

/** Waits until an editor that has just mounted has loaded its page and taken the focus. */
export async function waitForEditor() {
  await advanceTime();
  await advanceTime(ANDROID_SETUP_DELAY_MS);
}

export async function renderEditor(services, path) {
  await renderApp(services, path);
  await waitForEditor();
}

/** Replaces the page's text. The app learns of it once time advances. */
export function typeNote(text) {
  getWebView().editDocument(createPlainDocument(text));
}

export function getPageText() {
  return createNote(getWebView().document).bodyPlain;
}
