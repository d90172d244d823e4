export const planQueryKeys = {
  all: ['plans'],
  summaries: ['plans', 'summaries'],
  activeId: ['plans', 'activeId'],
  plan: (planId: string | null) => ['plans', 'plan', planId],
  lastWith: (field: string, planId: string) => ['plans', 'lastWith', field, planId],
};
