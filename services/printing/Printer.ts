import type { ComponentType } from 'react';

import type { PageLayout } from '@/models/ticket/pageLayout';

export interface PrintDocument {
  /** A complete HTML document with every image inlined as a data URI. */
  html: string;
  layout: PageLayout;
}

export interface PagePreviewProps {
  document: PrintDocument;
  accessibilityLabel: string;
}

export interface Printer {
  /** Opens the system print dialog. Closing the dialog without printing is not an error. */
  printDocument(document: PrintDocument): Promise<void>;
  /** Writes a temporary PDF file and returns its URI. */
  createPdfFile(document: PrintDocument): Promise<string>;
  /** Shows the document fitted to the width of the parent, which it fills. */
  PagePreview: ComponentType<PagePreviewProps>;
}
