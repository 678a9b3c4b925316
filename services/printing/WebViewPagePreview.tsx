import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { PagePreviewProps } from './Printer';

/** Shows the HTML, since Android's WebView cannot show a PDF. Its viewport is one page wide. */
export function WebViewPagePreview({
  document,
  accessibilityLabel,
}: PagePreviewProps): ReactElement {
  return (
    <WebView
      source={{ html: document.html }}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
