import type { Report } from '@tradesman/contract/api/reports';
import Flag from 'lucide-react-native/icons/flag';
import Quote from 'lucide-react-native/icons/quote';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenReports } from '../../data/operator';
import { useSteadyList } from '../../data/use-steady-list';
import { dotted, useFormats } from '../../text/formats';
import { onDeviceClock } from '../../text/device-clock';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Outcome } from '../../ui/outcome';
import { PagedList } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { PhotoStrip } from '../photos/photo-strip';
import { AccountMenu } from './account-menu';
import { AccountSummary } from './account-summary';
import { DismissSheet } from './dismiss-sheet';
import { JobTimelineRow } from './job-timeline';
import { ProblemDecisionSheet } from './problem-decision-sheet';
import { UpholdSheet } from './uphold-sheet';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const queue = useSteadyList(useOpenReports());
  return (
    <Screen back scroll={false} title={t('reports.title')}>
      <PagedList
        query={queue}
        renderItem={(report) => <ReportCard report={report} isDecided={queue.hasLeft(report)} />}
        empty={<EmptyState icon={Flag} title={t('reports.none')} message={t('reports.noneHint')} />}
      />
    </Screen>
  );
}

function ReportCard({ report, isDecided }: { report: Report; isDecided: boolean }): ReactNode {
  const { t } = useTranslation(['moderation', 'problems']);
  const [asked, setAsked] = useState<'dismissed' | 'upheld'>();
  const [decision, setDecision] = useState<'report_dismissed' | 'report_upheld'>();
  const when = useFormats().dateAndTime(onDeviceClock(report.createdAt));
  const { kind, reporter, subject, mostReviewed } = report;
  const isProblem = kind === 'problem';
  const reason = reporter ? t(`reasons.${report.reason}`) : t('reports.pattern');
  return (
    <Card gap={2} label={dotted(t(`kinds.${kind}`), subject.displayName)}>
      <Badge tone="waiting" icon={Flag} label={isProblem ? t('reports.problem') : reason} />
      <AccountSummary account={subject} menu={<AccountMenu account={subject} />} />
      <Banner tone="muted" icon={Quote} title={t(`kinds.${kind}`)} message={report.excerpt} />
      <PhotoStrip urls={report.photoUrls} />
      {mostReviewed && (
        <Stack gap={0}>
          <Text variant="smallStrong">{t('reports.mostReviewed')}</Text>
          <AccountSummary account={mostReviewed} />
        </Stack>
      )}
      <Text variant="small" color="muted">
        {dotted(
          reporter
            ? t(isProblem ? 'problems:operator.raisedBy' : 'reports.by', { name: reporter.displayName })
            : t('reports.byServer'),
          when,
        )}
      </Text>
      {!!report.note && <Text>{report.note}</Text>}
      {isProblem && <JobTimelineRow problemId={report.targetId} />}
      {decision || isDecided ? (
        <Outcome small tone="muted" label={t(decision ? `log.actions.${decision}` : 'operator.decided')} />
      ) : (
        <Row>
          <Button
            small
            grow
            variant="secondary"
            label={t('reports.dismiss.action')}
            onPress={() => setAsked('dismissed')}
          />
          <Button small grow label={t('reports.uphold.action')} onPress={() => setAsked('upheld')} />
        </Row>
      )}
      {asked && (
        <DecisionSheet
          report={report}
          outcome={asked}
          onDone={() => setDecision(`report_${asked}`)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </Card>
  );
}

function DecisionSheet({
  report,
  outcome,
  ...sheet
}: ComponentProps<typeof ProblemDecisionSheet>): ReactNode {
  if (report.kind === 'problem') return <ProblemDecisionSheet report={report} outcome={outcome} {...sheet} />;
  return outcome === 'upheld' ? (
    <UpholdSheet report={report} {...sheet} />
  ) : (
    <DismissSheet reportId={report.id} {...sheet} />
  );
}
