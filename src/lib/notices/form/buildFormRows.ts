import type { Member, Plan } from '../../../domain/plan/plan';
import { getRouteTotals } from '../../../domain/route/routeLegs';
import { formatDistance, formatElevation } from '../../../i18n/formatQuantity';
import { formatHoursMinutes } from '../../../i18n/formatTime';
import { describeItinerary } from './describeItinerary';
import { formatFormDate } from './formatFormDate';
import type { FormRow } from './formLayout';

const LABEL_WIDTH_PERCENT = 19;
const MIN_MEMBER_ROW_COUNT = 5;
const MAX_SINGLE_COLUMN_MEMBER_COUNT = 12;
const DATE_TIME_PATTERN = 'yyyy年M月d日(E) HH:mm';

type Field = [label: string, text: string];

function buildFieldRow(fields: Field[], minLineCount = 1): FormRow {
  return fields.flatMap(([label, text]) => [
    { text: label, widthPercent: LABEL_WIDTH_PERCENT, isLabel: true },
    {
      text: text.replace(/\s*\n\s*/g, ' ／ '),
      widthPercent: 100 / fields.length - LABEL_WIDTH_PERCENT,
      minLineCount,
    },
  ]);
}

function buildHeadingRow(text: string): FormRow {
  return [{ text, widthPercent: 100, isLabel: true }];
}

function buildMemberRows(members: Member[]): FormRow[] {
  const columnCount = members.length > MAX_SINGLE_COLUMN_MEMBER_COUNT ? 2 : 1;
  const rowCount = Math.max(MIN_MEMBER_ROW_COUNT, Math.ceil(members.length / columnCount));
  const columnIndexes = Array.from({ length: columnCount }, (_, index) => index);

  function buildCells([number, name, age, contact]: string[], isLabel = false): FormRow {
    return [
      { text: number ?? '', widthPercent: 8 / columnCount, isLabel },
      { text: name ?? '', widthPercent: 32 / columnCount, isLabel },
      { text: age ?? '', widthPercent: 12 / columnCount, isLabel },
      { text: contact ?? '', widthPercent: 48 / columnCount, isLabel },
    ];
  }

  function buildMemberCells(index: number): FormRow {
    const member = members[index];
    if (!member) return buildCells([]);
    return buildCells([`${index + 1}`, member.name, `${member.age}`, member.emergencyContact]);
  }

  return [
    buildHeadingRow(members.length > 0 ? `登山者（${members.length}名）` : '登山者'),
    columnIndexes.flatMap(() => buildCells(['№', '氏名', '年齢', '緊急連絡先'], true)),
    ...Array.from({ length: rowCount }, (_, rowIndex) =>
      columnIndexes.flatMap((columnIndex) => buildMemberCells(columnIndex * rowCount + rowIndex)),
    ),
  ];
}

function buildItineraryRows(plan: Plan): FormRow[] {
  const pointCount = plan.route.routePoints.length;
  if (pointCount === 0) return [buildHeadingRow('行程'), buildFieldRow([['コース', '']], 6)];

  const { days, printedPointCount } = describeItinerary(plan);
  const { distanceM, ascentM, standardMin } = getRouteTotals(plan.route);
  const omission =
    printedPointCount < pointCount ? `、全${pointCount}地点のうち${printedPointCount}地点` : '';
  const totals = [
    `距離 ${formatDistance(distanceM)}`,
    `登り ${formatElevation(ascentM)}`,
    `コースタイム ${formatHoursMinutes(standardMin)}`,
  ];
  return [
    buildHeadingRow(`行程（時刻は標準コースタイムによる予定${omission}）`),
    ...days.map(({ date, text }) => buildFieldRow([[date, text]])),
    buildFieldRow([['合計', totals.join('、')]]),
  ];
}

/** Returns the 登山届 as table rows. A field that the plan lacks is left blank, to fill in by hand. */
export function buildFormRows(plan: Plan): FormRow[] {
  const [leader] = plan.members;
  const noteLineCount = plan.members.length > MAX_SINGLE_COLUMN_MEMBER_COUNT ? 1 : 4;
  return [
    buildFieldRow([['山域・山名', plan.title]]),
    buildFieldRow([
      ['入山日時', formatFormDate(plan.startAt, DATE_TIME_PATTERN)],
      ['下山予定日時', formatFormDate(plan.plannedDescentAt, DATE_TIME_PATTERN)],
    ]),
    buildFieldRow([
      ['代表者氏名', leader?.name ?? ''],
      ['携帯電話', plan.leaderPhone],
    ]),
    buildFieldRow([['代表者住所', plan.leaderAddress]]),
    ...buildMemberRows(plan.members),
    ...buildItineraryRows(plan),
    buildHeadingRow('装備・非常時の対策'),
    buildFieldRow([['装備', plan.gear]], noteLineCount),
    buildFieldRow([['エスケープルート', plan.escapeNote]], noteLineCount),
    buildFieldRow([
      ['食料・水', ''],
      ['山岳保険', ''],
    ]),
    buildFieldRow([
      ['雨具の色', ''],
      ['テントの色', ''],
    ]),
    buildFieldRow([['車両・駐車場所', '']]),
  ];
}
