import { buildPlan } from '../../../../test/builders/buildPlan';
import { buildRoute } from '../../../../test/builders/buildRoute';
import { renderNoticeForm } from './renderNoticeForm';

const { editedAt } = buildPlan();
const FILED_NOTICE = { noticeState: 'filed', noticeRef: 'N-1', filedEditedAt: editedAt };

const renderForm = (fields) => renderNoticeForm(buildPlan(fields), editedAt);

it('starts the day after an overnight stop with the departure from it', () => {
  const route = buildRoute([
    { name: '上高地' },
    { northM: 1000, min: 60, name: '小屋', isOvernightStop: true },
    { northM: 2000, min: 90, name: '山頂' },
  ]);

  expect(renderForm({ route })).toMatch(/>06:00 小屋 発 → 07:30 山頂/);
});

it('gives the reference of a filed plan', () => {
  expect(renderForm(FILED_NOTICE)).toContain('オンライン提出済み（受付番号 N-1）');
});

it('says when the plan differs from its filed copy', () => {
  const html = renderForm({ ...FILED_NOTICE, editedAt: editedAt + 1 });

  expect(html).toContain('オンライン提出済み（受付番号 N-1、提出後に変更あり）');
});
