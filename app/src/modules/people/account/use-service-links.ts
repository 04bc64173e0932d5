import { useTranslation } from 'react-i18next';
import { useSettings } from '../../../data/settings';
import { useOpenLink } from '../../../ui/use-open-link';

interface ServiceLink {
  kind: 'terms' | 'privacy' | 'contact';
  label: string;
  detail?: string;
  open: () => Promise<unknown>;
}

/** Whichever of the terms, the privacy notice and the contact address the operator has supplied. */
export function useServiceLinks(): ServiceLink[] {
  const { t } = useTranslation('account');
  const openLink = useOpenLink();
  const { termsUrl, privacyUrl, contactEmail } = useSettings().data ?? {};

  const link = (kind: ServiceLink['kind'], url: string, detail?: string): ServiceLink => ({
    kind,
    label: t(`about.${kind}`),
    detail,
    open: () => openLink(url, detail),
  });
  return [
    ...(termsUrl ? [link('terms', termsUrl)] : []),
    ...(privacyUrl ? [link('privacy', privacyUrl)] : []),
    ...(contactEmail ? [link('contact', `mailto:${contactEmail}`, contactEmail)] : []),
  ];
}
