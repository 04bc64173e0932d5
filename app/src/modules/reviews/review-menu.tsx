import type { Review } from '@tradesman/contract/api/reviews';
import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserIfAny } from '../../data/session';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { ReportSheet } from '../people/reporting/report-sheet';
import { TakeDownSheet } from './take-down-sheet';

interface Choice {
  verb: 'report' | 'takeDown';
  part: 'review' | 'reply';
}

export function ReviewMenu({ review, ofOwnWork }: { review: Review; ofOwnWork: boolean }): ReactNode {
  const { t } = useTranslation(['moderation', 'reviews']);
  const [choosing, setChoosing] = useState(false);
  const [chosen, setChosen] = useState<Choice>();
  const user = useUserIfAny();
  const verbs: Choice['verb'][] = user?.isOperator && !ofOwnWork ? ['report', 'takeDown'] : ['report'];
  const parts: Choice['part'][] = review.reply && !ofOwnWork ? ['review', 'reply'] : ['review'];

  function choose(choice?: Choice): void {
    setChoosing(false);
    if (choice && !user) router.push('/sign-in?to=report');
    else setChosen(choice);
  }
  const close = (): void => choose();

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('menu.review')} onPress={() => setChoosing(true)} />
      {choosing && (
        <Sheet title={t('reviews:by', { name: review.authorName })} onClose={close}>
          <Card divided>
            {verbs.flatMap((verb) =>
              parts.map((part) => (
                <ListRow
                  key={verb + part}
                  icon={verb === 'report' ? Flag : EyeOff}
                  title={t(`${verb}.${part}`)}
                  onPress={() => choose({ verb, part })}
                />
              )),
            )}
          </Card>
        </Sheet>
      )}
      {chosen?.verb === 'report' && (
        <ReportSheet target={{ kind: chosen.part, targetId: review.id }} onClose={close} />
      )}
      {chosen?.verb === 'takeDown' && (
        <TakeDownSheet part={chosen.part} reviewId={review.id} onClose={close} />
      )}
    </>
  );
}
