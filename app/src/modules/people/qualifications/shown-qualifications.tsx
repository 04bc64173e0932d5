import type { ShownQualification } from '@tradesman/contract/api/qualifications';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats, dotted } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { Stack } from '../../../ui/stack';

export function ShownQualifications({ qualifications }: { qualifications: ShownQualification[] }): ReactNode {
  const { t } = useTranslation('qualifications');
  const { dateWithYear } = useFormats();
  if (qualifications.length === 0) return null;
  return (
    <Stack gap={2}>
      {qualifications.map(({ id, kind, title, issuer, checkedOn }) => (
        <Banner
          key={id}
          tone={checkedOn ? 'primary' : 'muted'}
          icon={checkedOn ? BadgeCheck : FileText}
          title={
            checkedOn
              ? t('shownChecked', { title, date: dateWithYear(checkedOn) })
              : t('shownDeclared', { title })
          }
          message={dotted(t(`kinds.${kind}`), issuer)}
        />
      ))}
    </Stack>
  );
}
