import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../text/formats';

interface Standing {
  ratingAvg: number | null;
  ratingCount: number;
  checked?: boolean;
}

/** ★ 4.8 (23), or New, for a line of text. */
export function useSayRating(): (standing: Standing) => string {
  const { t } = useTranslation('search', { keyPrefix: 'result' });
  const formats = useFormats();
  return ({ ratingAvg, ratingCount, checked }) =>
    dotted(
      ratingAvg === null ? t('new') : `★ ${formats.rating(ratingAvg)} (${ratingCount})`,
      checked && t('checked'),
    );
}
