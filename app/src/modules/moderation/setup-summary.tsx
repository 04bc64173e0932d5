import type { SetupProgress } from '@tradesman/contract/api/moderation';
import { SETUP_STEPS } from '@tradesman/contract/rules/set-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../text/formats';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';

/** Names the steps in the words of the tradesperson's own checklist. */
export function SetupSummary({ stepsLeft, hidden }: SetupProgress): ReactNode {
  const { t } = useTranslation(['moderation', 'tradespeople']);
  if (stepsLeft.length > 0) {
    const all = SETUP_STEPS.length;
    const steps = dotted(...stepsLeft.map((step) => t(`tradespeople:checklist.${step}`)));
    return (
      <Banner
        tone="waiting"
        announce={false}
        title={t('tradespeople:checklist.progress', { done: all - stepsLeft.length, all })}
        message={t('accounts.setup.left', { steps })}
      />
    );
  }
  return hidden ? (
    <Badge icon={EyeOff} label={t('accounts.setup.hidden')} />
  ) : (
    <Badge tone="good" icon={CircleCheck} label={t('accounts.setup.done')} />
  );
}
