import { printAsync } from 'expo-print';

import type { Printer } from '../services/printer';
import { hasErrorCode } from './hasErrorCode';

const A4_SIZE_PT = { width: 595, height: 842 };

export const devicePrinter: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...A4_SIZE_PT });
    } catch (error) {
      // iOS rejects when the user closes the dialog.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
};
