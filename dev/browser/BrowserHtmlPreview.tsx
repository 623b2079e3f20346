import { useState } from 'react';
import { View } from 'react-native';

import type { HtmlPreviewProps } from '~/shared/services';

export function BrowserHtmlPreview({ html, contentWidth, accessibilityLabel }: HtmlPreviewProps) {
  const [size, setSize] = useState({ width: contentWidth, height: 0 });
  const scale = size.width / contentWidth;
  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}>
      <iframe
        title={accessibilityLabel}
        srcDoc={html}
        sandbox="allow-same-origin"
        style={{
          position: 'absolute',
          width: contentWidth,
          height: size.height / scale,
          transform: `scale(${scale})`,
          transformOrigin: 'top left',
          background: 'white',
          border: 0,
        }}
      />
    </View>
  );
}
