/** Creates a plan from `values`, makes it the active plan of the Map tab, and returns it. */
export async function createActivePlan({ plans }, values) {
  const plan = await plans.createPlan({ title: 'Day trip', ...values });
  await plans.activatePlan(plan.id);
  return plan;
}
