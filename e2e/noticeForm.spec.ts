import { buildMember, buildPlan } from '../test/builders/buildPlan';
import { buildRoute, buildTwoDayRoute } from '../test/builders/buildRoute';
import { expect, test } from './support/test';

const MARKUP = '</div><img src=x onerror="document.title=1"><style>*{display:none}</style>&amp;';

/** A4 as WebKit lays it out for printing: 1.25 CSS pixels a point, and no page margin. */
const IOS_PAGE_STYLE = '@page { size: 744px 1052px; margin: 0; }';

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
    filedEditedAt: buildPlan().editedAt,
  },
  '100 members': { members: buildMembers(100) },
  'the longest texts, 20 members and 500 points': {
    ...LONG_TEXT_FIELDS,
    members: buildMembers(20),
    route: LONG_ROUTE,
  },
};

test('the printed notification is a complete form on one A4 page', async ({
  page,
  phone,
  context,
}) => {
  await phone.launch('/plans');
  const formPage = await context.newPage();

  async function countPages(name: string): Promise<number> {
    const path = test.info().outputPath(`${name}.pdf`);
    const pdf = await formPage.pdf({ preferCSSPageSize: true, path });
    return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
  }

  /** Prints a plan from the app, shows the result in `formPage`, and returns its page count. */
  async function printPlan(name: string, fields): Promise<number> {
    await page.evaluate((plan) => window.runtime.notices.printNotice(plan), buildPlan(fields));
    await formPage.setContent(await page.locator('#print-frame').getAttribute('srcdoc'));
    return countPages(name);
  }

  for (const [description, fields] of Object.entries(ONE_PAGE_PLANS)) {
    expect.soft(await printPlan(description, fields), description).toBe(1);
    await formPage.addStyleTag({ content: IOS_PAGE_STYLE });
    expect.soft(await countPages(`${description} on iOS`), `${description} on iOS`).toBe(1);
  }

  await test.step('a plan beyond one page continues, with every member', async () => {
    const members = buildMembers(100, { name: '長'.repeat(60) });
    expect(await printPlan('overflow', { ...LONG_TEXT_FIELDS, members })).toBeGreaterThan(1);
    await expect(formPage.getByText('長'.repeat(60))).toHaveCount(101);
  });

  await test.step('markup is printed as text', async () => {
    await printPlan('markup', {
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
    await expect(formPage.getByText(MARKUP)).toHaveCount(10);
    await expect(formPage.locator('img, body style')).toHaveCount(0);
  });
});
