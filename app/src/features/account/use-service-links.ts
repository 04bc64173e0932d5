import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSettings } from '../../data/settings';
import { showToast } from '../../ui/toast';

interface ServiceLink {
  kind: 'terms' | 'privacy' | 'contact';
  label: string;
  detail?: string;
  open: () => Promise<unknown>;
}

/** Whichever of the terms, the privacy notice and the contact address the operator has supplied. */
export function useServiceLinks(): ServiceLink[] {
  const { t } = useTranslation('account');
  const { termsUrl, privacyUrl, contactEmail } = useSettings().data ?? {};

  const link = (kind: ServiceLink['kind'], url: string, detail?: string): ServiceLink => ({
    kind,
    label: t(`about.${kind}`),
    detail,
    open: () => Linking.openURL(url).catch(() => showToast('error', t('about.cannotOpen'), { detail })),
  });
  return [
    ...(termsUrl ? [link('terms', termsUrl)] : []),
    ...(privacyUrl ? [link('privacy', privacyUrl)] : []),
    ...(contactEmail ? [link('contact', `mailto:${contactEmail}`, contactEmail)] : []),
  ];
}
