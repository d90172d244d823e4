export interface Printer {
  /** Opens the system print dialog for an A4 document. Cancelling the dialog is not an error. */
  printHtml(html: string): Promise<void>;
}
