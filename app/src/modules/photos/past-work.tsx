import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePastWork } from '../../data/photos';
import { Section } from '../../ui/section';
import { PhotoStrip } from './photo-strip';

export function PastWork({ tradespersonId }: { tradespersonId: string }): ReactNode {
  const { t } = useTranslation('photos');
  const urls = usePastWork(tradespersonId).data?.photoUrls;
  if (!urls?.length) return null;
  return (
    <Section title={t('pastWork.title')}>
      <PhotoStrip urls={urls} scroll />
    </Section>
  );
}
