import type { Report } from '@tradesman/contract/api/reports';
import Flag from 'lucide-react-native/icons/flag';
import Quote from 'lucide-react-native/icons/quote';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenReports } from '../../data/operator';
import { dotted, useFormats } from '../../text/formats';
import { onDeviceClock } from '../../text/local-time';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { PagedList } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { AccountSummary } from './account-summary';
import { SettleButton } from './settle-button';
import { SuspensionButton } from './suspension-button';
import { TakeDownSheet } from './take-down-sheet';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  return (
    <Screen back scroll={false} title={t('reports.title')}>
      <PagedList
        query={useOpenReports()}
        renderItem={(report) => <ReportCard report={report} />}
        empty={<EmptyState icon={Flag} title={t('reports.none')} message={t('reports.noneHint')} />}
      />
    </Screen>
  );
}

function ReportCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation('moderation');
  const [takingDown, setTakingDown] = useState(false);
  const when = useFormats().dateAndTime(onDeviceClock(report.createdAt));
  const part = report.kind === 'reply' ? 'reply' : 'review';
  return (
    <Card gap={2} label={dotted(t(`kinds.${report.kind}`), report.subject.displayName)}>
      <Badge tone="waiting" icon={Flag} label={t(`reasons.${report.reason}`)} />
      <AccountSummary account={report.subject} />
      <Notice tone="muted" icon={Quote} title={t(`kinds.${report.kind}`)} message={report.excerpt} />
      <Text variant="small" color="muted">
        {dotted(t('reports.by', { name: report.reporter.displayName }), when)}
      </Text>
      {!!report.note && <Text>{report.note}</Text>}
      <Row wrap>
        {report.removable && (
          <Button
            small
            grow
            variant="quietDanger"
            label={t(`takeDown.${part}`)}
            onPress={() => setTakingDown(true)}
          />
        )}
        <SuspensionButton account={report.subject} />
      </Row>
      <Row>
        <SettleButton reportId={report.id} outcome="dismissed" />
        <SettleButton reportId={report.id} outcome="upheld" />
      </Row>
      {takingDown && (
        <TakeDownSheet part={part} reviewId={report.targetId} onClose={() => setTakingDown(false)} />
      )}
    </Card>
  );
}
