import { printAsync, printToFileAsync, type PrintOptions } from 'expo-print';

import { hasNativeErrorCode } from '@/services/hasNativeErrorCode';

import type { PrintDocument, Printer } from './Printer';
import { WebViewPagePreview } from './WebViewPagePreview';

/** `margins` applies on iOS; Android takes the same margin from the document's `@page` rule. */
function getPrintOptions({ html, layout }: PrintDocument): PrintOptions {
  const { width, height, margin } = layout;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return { html, width, height, margins };
}

export function createNativePrinter(): Printer {
  return {
    async printDocument(document) {
      try {
        await printAsync(getPrintOptions(document));
      } catch (error) {
        // iOS rejects with this code when the user closes the dialog.
        if (!hasNativeErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
      }
    },
    async createPdfFile(document) {
      // Android scales text by the phone's font size unless textZoom is set.
      const { uri } = await printToFileAsync({ ...getPrintOptions(document), textZoom: 100 });
      return uri;
    },
    PagePreview: WebViewPagePreview,
  };
}
