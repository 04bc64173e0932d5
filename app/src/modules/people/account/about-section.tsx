import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportData } from '../../../data/account';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { SourceCredits } from '../../places/source-credits';
import { useServiceLinks } from './use-service-links';

const ICONS = { terms: FileText, privacy: Shield, contact: Mail };

export function AboutSection(): ReactNode {
  const { t } = useTranslation('account');
  const exportData = useExportData();
  const links = useServiceLinks();
  return (
    <Section title={t('about.title')}>
      <Card divided>
        <ListRow
          icon={Download}
          title={t(exportData.isPending ? 'about.exporting' : 'about.export')}
          trailing={null}
          onPress={() => exportData.isPending || exportData.mutate()}
        />
        {links.map(({ kind, label, detail, open }) => (
          <ListRow
            key={kind}
            role="link"
            strong={false}
            icon={ICONS[kind]}
            title={label}
            detail={detail}
            onPress={open}
          />
        ))}
      </Card>
      <SourceCredits />
    </Section>
  );
}
