import { Component } from 'react';

/** Set `canLoad` to false to simulate a page that never becomes ready. */
export const webViewOptions = { canLoad: true };

/** Simulates tentap's page: it holds a document and exchanges the same messages. */
export class WebView extends Component {
  document = null;

  isResponsive = true;

  override componentDidMount() {
    if (webViewOptions.canLoad) this.reload();
  }

  reload() {
    const pageGlobals = {};
    new Function('window', this.props.injectedJavaScriptBeforeContentLoaded)(pageGlobals);
    this.document = pageGlobals.initialContent;
    this.sendMessage('page-loading');
    this.sendMessage('editor-ready');
  }

  /** Messages arrive asynchronously and in order. */
  sendMessage(type, payload) {
    const data = JSON.stringify({ type, payload });
    setTimeout(() => this.props.onMessage({ nativeEvent: { data } }), 1);
  }

  editDocument(document) {
    this.document = document;
    this.sendMessage('content-update');
  }

  postMessage(json) {
    if (!this.isResponsive) return;
    const { type, payload } = JSON.parse(json).payload;
    if (type === 'get-json')
      this.sendMessage('send-json-back', { ...payload, content: this.document });
    if (type === 'set-content') this.editDocument(payload.content);
    if (type === 'focus' || type === 'blur')
      this.sendMessage('stateUpdate', { isFocused: type === 'focus' });
  }

  injectJavaScript() {}

  requestFocus() {}

  override render() {
    return null;
  }
}
