import { UNFILED_NOTICE } from '../../src/domain/plan/plan';
import { buildOutAndBackRoute } from './buildRoute';

export function buildMember(overrides = {}) {
  return { name: 'Climber', age: 34, emergencyContact: '090-0000-0001', ...overrides };
}

/** A plan that is ready to file. `plans.createPlan(buildPlan())` stores it under a new id. */
export function buildPlan(overrides = {}) {
  return {
    id: '33333333-3333-4333-8333-333333333333',
    userId: null,
    title: 'Summit day',
    startAt: Date.parse('2027-10-09T05:30:00+09:00'),
    plannedDescentAt: Date.parse('2027-10-09T16:30:00+09:00'),
    members: [buildMember()],
    leaderPhone: '',
    leaderAddress: '',
    gear: '',
    escapeNote: '',
    route: buildOutAndBackRoute(),
    source: 'manual',
    editedAt: Date.parse('2027-10-08T20:00:00+09:00'),
    ...UNFILED_NOTICE,
    ...overrides,
  };
}
