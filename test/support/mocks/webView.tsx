import { Component } from 'react';

export class WebView extends Component {
  postMessage() {}

  injectJavaScript() {}

  requestFocus() {}

  override render() {
    return null;
  }
}
