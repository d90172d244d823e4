import { PartyForm } from '../../../src/components/plan/PartyForm';
import { PlanGate } from '../../../src/components/plan/PlanGate';

export default function PartyScreen() {
  return <PlanGate>{(plan) => <PartyForm plan={plan} />}</PlanGate>;
}
