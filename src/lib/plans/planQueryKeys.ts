export const planQueryKeys = {
  plan: (planId: string | null) => ['plans', 'plan', planId],
  /** The queries that a change of any plan can affect. */
  aggregates: ['plans', 'aggregates'],
  summaries: ['plans', 'aggregates', 'summaries'],
  activeId: ['plans', 'aggregates', 'activeId'],
  lastWith: (field: string, planId: string) => ['plans', 'aggregates', 'lastWith', field, planId],
};
