import escapeHtml from 'escape-html';

import { isEditedSinceFiling } from '../../../domain/plan/noticeStatus';
import type { Plan } from '../../../domain/plan/plan';
import type { Instant } from '../../../domain/time/instant';
import { buildFormRows } from './buildFormRows';
import { formatFormDate } from './formatFormDate';
import {
  CELL_PADDING_EM,
  LINE_HEIGHT,
  selectFontSizePt,
  TABLE_SIZE_PT,
  type FormCell,
  type FormRow,
} from './formLayout';

// Half of the margin is padding, because iOS ignores a page margin in CSS.
const STYLE_SHEET = `
  @page { size: A4; margin: 6mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { margin: 0; padding: 6mm; color: #000; background: #fff;
    font: 9pt/${LINE_HEIGHT} 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif; }
  h1 { margin: 0; font-size: 18pt; text-align: center; letter-spacing: 0.2em; }
  header p { display: flex; justify-content: space-between; gap: 1em; margin: 4pt 0; }
  main { border: solid #000; border-width: 0.75pt 0 0 0.75pt; overflow-wrap: anywhere;
    display: flex; flex-direction: column; min-height: ${TABLE_SIZE_PT.height}pt; }
  .row { display: flex; flex-grow: 1; break-inside: avoid; }
  .cell { padding: ${CELL_PADDING_EM.vertical}em ${CELL_PADDING_EM.horizontal}em; overflow: hidden;
    display: flex; align-items: center; border: solid #000; border-width: 0 0.75pt 0.75pt 0; }
  .label { background: #eee; font-weight: bold; }
  footer { margin-top: 4pt; font-size: 8pt; }
`;

function renderCell({ text, widthPercent, isLabel, minLineCount = 1 }: FormCell): string {
  const minHeightEm = minLineCount * LINE_HEIGHT + 2 * CELL_PADDING_EM.vertical;
  const style = `width: ${widthPercent}%; min-height: ${minHeightEm.toFixed(2)}em`;
  return `<div class="${isLabel ? 'cell label' : 'cell'}" style="${style}">${escapeHtml(text)}</div>`;
}

function renderRow(row: FormRow): string {
  return `<div class="row">${row.map(renderCell).join('')}</div>`;
}

function describeFiling(plan: Plan): string {
  if (plan.noticeState !== 'filed') return '';
  const note = isEditedSinceFiling(plan) ? '、提出後に変更あり' : '';
  return `オンライン提出済み（受付番号 ${plan.noticeRef}${note}）`;
}

/** Returns the plan as a Japanese 登山届: an HTML document for one A4 page. */
export function renderNoticeForm(plan: Plan, now: Instant): string {
  const rows = buildFormRows(plan);
  return `<!doctype html>
<html lang="ja">
<head><meta charset="utf-8"><title>登山届</title><style>${STYLE_SHEET}</style></head>
<body>
<header>
  <h1>登山届（登山計画書）</h1>
  <p><span>＿＿＿＿＿＿ 警察署長 殿</span><span>${formatFormDate(now, 'yyyy年M月d日')} 作成</span></p>
</header>
<main style="font-size: ${selectFontSizePt(rows)}pt">${rows.map(renderRow).join('\n')}</main>
<footer>下山したら、緊急連絡先に必ず連絡してください。${escapeHtml(describeFiling(plan))}</footer>
</body>
</html>`;
}
