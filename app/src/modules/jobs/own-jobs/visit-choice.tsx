import { MAX_VISITS_AT_ONCE } from '@tradesman/contract/api/own-jobs';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnToday } from '../../../data/diary';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { BestTimeList } from '../../diary/best-time-list';
import { USUAL_DAY } from '../../diary/periods';
import { VisitSheet, visitTimeOf, type VisitTime } from '../../diary/visit-sheet';
import { PickedVisit } from './picked-visit';
import { useNextVisit } from './use-next-visit';
import type { VisitPlan } from './use-visit-plan';

export function VisitChoice({ plan, timezone }: { plan: VisitPlan; timezone: string }): ReactNode {
  const { t } = useTranslation('ownJobs');
  const today = useOwnToday();
  const nextVisit = useNextVisit();
  // The visit in the sheet, and those that stay beside it.
  const [picking, setPicking] = useState<{ visit: VisitTime; others: VisitTime[] }>();
  const { picked, chosenBest, durationMinutes, position } = plan;

  const isByHand = picked.length > 0;
  const visits = !isByHand && chosenBest ? [visitTimeOf(chosenBest)] : picked;
  const next = nextVisit(visits.at(-1) ?? { date: today, startTime: USUAL_DAY.startTime, durationMinutes });
  const without = (visit: VisitTime): VisitTime[] => picked.filter((other) => other !== visit);
  return (
    <Section
      title={
        isByHand ? t('visit.count', { count: picked.length }) : t(position ? 'best.forAddress' : 'best.free')
      }
    >
      {isByHand ? (
        <Card divided>
          {picked.map((visit, index) => (
            <PickedVisit
              key={index}
              visit={visit}
              check={plan.checks[index]}
              overlapsEarlier={plan.overlapsEarlier(index)}
              onChange={() => setPicking({ visit, others: without(visit) })}
              onRemove={picked.length > 1 ? () => plan.setPicked(without(visit)) : undefined}
            />
          ))}
        </Card>
      ) : (
        <BestTimeList query={plan.best} value={chosenBest} onChange={plan.chooseBest} />
      )}
      <Row wrap justify="center">
        {!isByHand && (
          <Button
            small
            variant="quiet"
            label={t('visit.anyOther')}
            onPress={() => setPicking({ visit: visits[0] ?? next, others: [] })}
          />
        )}
        {picked.length === 1 && (
          <Button small variant="quiet" label={t('best.show')} onPress={() => plan.setPicked([])} />
        )}
        {visits.length > 0 && visits.length < MAX_VISITS_AT_ONCE && (
          <Button
            small
            variant="quiet"
            icon={Plus}
            label={t('visit.add')}
            onPress={() => setPicking({ visit: next, others: visits })}
          />
        )}
      </Row>
      {picking && (
        <VisitSheet
          title={t('visit.choose')}
          startsWith={picking.visit}
          about={{ ...position }}
          timezone={timezone}
          onChoose={(slot) => {
            plan.setPicked([...picking.others, visitTimeOf(slot)]);
            setPicking(undefined);
          }}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Section>
  );
}
