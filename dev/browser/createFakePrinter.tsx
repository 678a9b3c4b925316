import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPreviewWidth } from '@/models/ticket/pageLayout';
import type { PagePreviewProps, Printer } from '@/services/printing/Printer';

/** An iframe ignores the viewport tag, so it is laid out at that width and scaled to fit. */
function FramePagePreview({ document, accessibilityLabel }: PagePreviewProps): ReactElement {
  const [size, setSize] = useState<{ width: number; height: number }>();
  const width = getPreviewWidth(document.layout);
  return (
    <View style={styles.container} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {size && size.width > 0 && (
        <iframe
          title={accessibilityLabel}
          srcDoc={document.html}
          style={{
            position: 'absolute',
            width,
            height: (size.height * width) / size.width,
            border: 0,
            colorScheme: 'normal',
            transform: `scale(${size.width / width})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}

/**
 * Prints through a hidden iframe, `#printed-document`, which stays in the page for tests to read.
 * A page cannot write a PDF, so the "PDF file" is the HTML document.
 */
export function createFakePrinter(): Printer {
  return {
    async printDocument({ html }) {
      document.getElementById('printed-document')?.remove();
      const frame = document.createElement('iframe');
      frame.id = 'printed-document';
      frame.hidden = true;
      frame.srcdoc = html;
      frame.onload = () => frame.contentWindow?.print();
      document.body.append(frame);
    },
    createPdfFile: async ({ html }) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
    PagePreview: FramePagePreview,
  };
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
