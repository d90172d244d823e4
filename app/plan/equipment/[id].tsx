import { EquipmentForm } from '../../../src/components/plan/EquipmentForm';
import { PlanGate } from '../../../src/components/plan/PlanGate';

export default function EquipmentScreen() {
  return <PlanGate>{(plan) => <EquipmentForm plan={plan} />}</PlanGate>;
}
