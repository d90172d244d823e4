import { PlanEditorScreen } from '../../src/components/plan/PlanEditorScreen';
import { PlanGate } from '../../src/components/plan/PlanGate';

export default function PlanScreen() {
  return <PlanGate>{(plan) => <PlanEditorScreen plan={plan} />}</PlanGate>;
}
