import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from '../core';

export function NativeHtmlPreview({ html, contentWidth, accessibilityLabel }: HtmlPreviewProps) {
  // The last viewport element of a document takes precedence.
  const viewportElement = `<meta name="viewport" content="width=${Math.ceil(contentWidth)}">`;
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ html: html.replace('</head>', `${viewportElement}</head>`) }}
      originWhitelist={['about:*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      nestedScrollEnabled
    />
  );
}
