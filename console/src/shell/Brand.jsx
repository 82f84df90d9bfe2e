import { PlaneLanding } from 'lucide-react';

export default function Brand() {
  return (
    <span className="brand">
      <PlaneLanding />
      <span>Arrival Card</span>
    </span>
  );
}
