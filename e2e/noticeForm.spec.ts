import { expect, test, type Page } from '@playwright/test';

import { renderNoticeForm } from '../src/lib/notices/form/renderNoticeForm';
import { buildMember, buildPlan } from '../test/builders/buildPlan';
import { buildRoute, buildTwoDayRoute } from '../test/builders/buildRoute';

const MARKUP = '</div><img src=x onerror="document.title=1"><style>*{display:none}</style>&amp;';

const buildMembers = (count, fields = {}) =>
  Array.from({ length: count }, (_, index) =>
    buildMember({ name: `登山者 ${index + 1}`, ...fields }),
  );

const LONG_TEXT_FIELDS = {
  title: '槍'.repeat(120),
  leaderAddress: '県'.repeat(200),
  gear: '装備\n'.repeat(333),
  escapeNote: 'W'.repeat(1000),
};
const LONG_ROUTE = buildRoute(
  Array.from({ length: 500 }, (_, index) => ({
    northM: index * 20,
    min: 5,
    name: index % 2 ? `第${index}分岐` : null,
    isOvernightStop: index % 100 === 50,
  })),
);

async function printPageCount(page: Page, fields): Promise<number> {
  const plan = buildPlan(fields);
  await page.setContent(renderNoticeForm(plan, plan.editedAt));
  const pdf = await page.pdf({ preferCSSPageSize: true, path: test.info().outputPath('form.pdf') });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

const ONE_PAGE_PLANS = {
  'an empty draft': { title: '', members: [], route: { routePoints: [], path: [] } },
  'a two-day plan': {
    title: '岳沢から前穂高岳',
    members: buildMembers(3),
    leaderPhone: '090-0000-0002',
    leaderAddress: '長野県松本市',
    gear: 'ヘルメット、ヘッドランプ\n赤い雨具、食料2日分',
    escapeNote: '岳沢小屋から上高地へ戻る',
    route: buildTwoDayRoute(),
    noticeState: 'filed',
    noticeRef: 'N-1',
  },
  '100 members': { members: buildMembers(100) },
  'the longest texts, 20 members and 500 points': {
    ...LONG_TEXT_FIELDS,
    members: buildMembers(20),
    route: LONG_ROUTE,
  },
};

for (const [description, fields] of Object.entries(ONE_PAGE_PLANS)) {
  test(`the form for ${description} is one page`, async ({ page }) => {
    expect(await printPageCount(page, fields)).toBe(1);
  });
}

test('the form continues on further pages before it leaves out a member', async ({ page }) => {
  const members = buildMembers(100, { name: '長'.repeat(60) });

  expect(await printPageCount(page, { ...LONG_TEXT_FIELDS, members })).toBeGreaterThan(1);
  await expect(page.getByText('長'.repeat(60))).toHaveCount(101);
});

test('the form prints markup as text', async ({ page }) => {
  await printPageCount(page, {
    title: MARKUP,
    members: [buildMember({ name: MARKUP, emergencyContact: MARKUP })],
    leaderPhone: MARKUP,
    leaderAddress: MARKUP,
    gear: MARKUP,
    escapeNote: MARKUP,
    route: buildRoute([{ name: MARKUP }]),
    noticeState: 'filed',
    noticeRef: MARKUP,
  });

  await expect(page.getByText(MARKUP)).toHaveCount(10);
  await expect(page.locator('img, body style')).toHaveCount(0);
});
