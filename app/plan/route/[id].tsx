import { PlanGate } from '../../../src/components/plan/PlanGate';
import { RouteEditorScreen } from '../../../src/components/routeEditor/RouteEditorScreen';

export default function PlanRouteScreen() {
  return <PlanGate>{(plan) => <RouteEditorScreen plan={plan} />}</PlanGate>;
}
