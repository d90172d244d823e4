export interface FormCell {
  text: string;
  widthPercent: number;
  isLabel?: boolean;
  /** Leaves room to write by hand, on a form that has space to spare. */
  minLineCount?: number;
}

/** Its cells' widths add up to 100%. */
export type FormRow = FormCell[];

export const LINE_HEIGHT = 1.35;
export const CELL_PADDING_EM = { horizontal: 0.4, vertical: 0.1 };

/**
 * A4 without its margins and the heading. WebKit prints a CSS pixel as 0.8 pt and not 0.75 pt, so
 * on iOS the page measures only 558 x 789 CSS points.
 */
export const TABLE_SIZE_PT = { width: 523, height: 685 };
const BORDER_WIDTH_PT = 0.75;
const FONT_SIZES_PT = [11, 10, 9, 8, 7, 6.5, 6];
const SMALLEST_FONT_SIZE_PT = 5.5;
const ASCII_WIDTH_EM = 0.6;

function estimateWidthEm(text: string): number {
  const wideCharacterCount = text.replace(/[ -~]/g, '').length;
  return wideCharacterCount + (text.length - wideCharacterCount) * ASCII_WIDTH_EM;
}

function estimateLineCount(cell: FormCell, fontSizePt: number): number {
  const cellWidthEm = (TABLE_SIZE_PT.width * cell.widthPercent) / 100 / fontSizePt;
  const lineWidthEm = Math.floor(cellWidthEm - 2 * CELL_PADDING_EM.horizontal);
  return Math.max(cell.minLineCount ?? 1, Math.ceil(estimateWidthEm(cell.text) / lineWidthEm));
}

function estimateHeightPt(rows: FormRow[], fontSizePt: number): number {
  return rows.reduce((heightPt, row) => {
    const lineCount = Math.max(...row.map((cell) => estimateLineCount(cell, fontSizePt)));
    const rowHeightEm = lineCount * LINE_HEIGHT + 2 * CELL_PADDING_EM.vertical;
    return heightPt + rowHeightEm * fontSizePt + BORDER_WIDTH_PT;
  }, 0);
}

/**
 * Returns the largest size at which `rows` fit one page. It is an estimate, because a print view
 * runs no script. Rows that fit at no size continue on further pages: nothing is cut off.
 */
export function selectFontSizePt(rows: FormRow[]): number {
  return (
    FONT_SIZES_PT.find((sizePt) => estimateHeightPt(rows, sizePt) <= TABLE_SIZE_PT.height) ??
    SMALLEST_FONT_SIZE_PT
  );
}
