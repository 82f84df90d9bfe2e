import { fullName, isActive } from '@arrival-card/core';
import { CircleCheck, CircleDashed } from 'lucide-react';

const ROUTES = { new: 'New submission', update: 'Update', none: 'Card ready' };

export default function TravellerTabs({ application, selectedId, onSelect }) {
  return (
    <div className="traveller-tabs" role="group" aria-label="Travellers">
      {application.filings.map(({ travellerId, route, values }) => (
        <button
          key={travellerId}
          type="button"
          aria-pressed={travellerId === selectedId}
          data-ready={route === 'none'}
          onClick={() => onSelect(travellerId)}
        >
          {route === 'none' ? <CircleCheck /> : <CircleDashed />}
          <span>
            <strong translate="no">{fullName(values)}</strong>
            {isActive(application) && <span className="muted small"> {ROUTES[route]}</span>}
          </span>
        </button>
      ))}
    </div>
  );
}
