/** WhatsApp may read a file long after it was handed over, once there is a signal. */
export const SHARED_FILES_KEPT_MS = 24 * 60 * 60 * 1000;

export interface PdfFile {
  uri: string;
  /** With its ".pdf". */
  name: string;
}

export interface PhotoToShare {
  /** Where the app keeps it. */
  uri: string;
  /** What the other app should call it, with its extension. No two of one batch are alike. */
  name: string;
}

export interface PdfMaker {
  /**
   * Prints HTML to A4 pages (595 × 842 points) with no margin, as a file in the cache.
   * Only one call may run at a time, and it may never settle.
   */
  make(html: string, name: string): Promise<PdfFile>;
  /** Deletes the PDFs that were made before a moment. */
  clearBefore(moment: Date): Promise<void>;
}

/** Hands things to other apps. None can tell whether anything was sent, and cancelling is no error. */
export interface Sharing {
  /** Opens a number's WhatsApp chat with the PDF. False, with nothing opened, where that can't be done. */
  pdfToWhatsApp(pdf: PdfFile, phone: string): Promise<boolean>;
  textToWhatsApp(text: string, phone: string): Promise<boolean>;
  /** Opens the share sheet. */
  pdf(pdf: PdfFile): Promise<void>;
  photos(photos: PhotoToShare[]): Promise<void>;
  text(text: string): Promise<void>;
}
