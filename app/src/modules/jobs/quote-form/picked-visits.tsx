import type { ReactNode } from 'react';
import { Card } from '../../../ui/card';
import type { CheckedVisits } from '../../diary/use-checked-visits';
import type { VisitTime } from '../../diary/visit-sheet';
import { PickedVisit } from '../own-jobs/picked-visit';

export interface PickedVisitsProps {
  /** In order. */
  value: VisitTime[];
  checked: CheckedVisits;
  onChange: (visits: VisitTime[]) => void;
}

export function PickedVisits(props: PickedVisitsProps & { onEdit?: (visit: VisitTime) => void }): ReactNode {
  const { value, checked, onChange, onEdit } = props;
  if (value.length === 0) return null;
  return (
    <Card divided>
      {value.map((visit, index) => (
        <PickedVisit
          key={index}
          visit={visit}
          check={checked.checks[index]}
          overlapsEarlier={checked.overlapsEarlier(index)}
          onChange={onEdit && (() => onEdit(visit))}
          onRemove={() => onChange(value.filter((other) => other !== visit))}
        />
      ))}
    </Card>
  );
}
