import { FullItinerary } from '../../../src/components/plan/FullItinerary';
import { PlanGate } from '../../../src/components/plan/PlanGate';

export default function ItineraryScreen() {
  return <PlanGate>{(plan) => <FullItinerary plan={plan} />}</PlanGate>;
}
