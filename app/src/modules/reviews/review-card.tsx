import type { Review } from '@tradesman/contract/api/reviews';
import { FORMER_NAME } from '@tradesman/contract/text/account-names';
import Reply from 'lucide-react-native/icons/reply';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../data/connection';
import { useUserIfAny } from '../../data/session';
import { dotted, useFormats } from '../../text/formats';
import { onDeviceClock } from '../../text/device-clock';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Stars } from '../../ui/stars';
import { Text } from '../../ui/text';
import { RADIUS, useColors } from '../../ui/tokens';
import { ReplySheet } from './reply-sheet';
import { ReviewMenu } from './review-menu';

interface ReviewCardProps {
  review: Review;
  tradespersonId: string;
}

export function ReviewCard({ review, tradespersonId }: ReviewCardProps): ReactNode {
  const { t } = useTranslation('reviews');
  const formats = useFormats();
  const colors = useColors();
  const online = useOnline();
  const ofOwnWork = useUserIfAny()?.id === tradespersonId;
  const authorLeft = Object.values(FORMER_NAME.customer).includes(review.authorName);
  const [replying, setReplying] = useState(false);

  return (
    <Card gap={2} label={t('by', { name: review.authorName })}>
      <Row gap={0} align="start">
        <Stack gap={0.5} grow>
          <Row gap={1} justify="between" wrap>
            <Text variant="strong">{review.authorName}</Text>
            <Stars value={review.stars} />
          </Row>
          <Text variant="small" color="muted">
            {dotted(review.serviceName, formats.monthTitle(onDeviceClock(review.createdAt)))}
          </Text>
        </Stack>
        <ReviewMenu review={review} ofOwnWork={ofOwnWork} />
      </Row>
      {!!review.comment && <Text>{review.comment.trim()}</Text>}
      {!!review.reply && (
        <Stack
          gap={0.5}
          padX={3}
          padY={3}
          style={{ backgroundColor: colors.page, borderRadius: RADIUS.control }}
        >
          <Text variant="smallStrong" color="muted">
            {t(ofOwnWork ? 'reply.yours' : 'reply.theirs')}
          </Text>
          <Text>{review.reply.trim()}</Text>
        </Stack>
      )}
      {ofOwnWork && !authorLeft && (
        <Button
          small
          variant="secondary"
          icon={Reply}
          label={t(review.reply ? 'reply.edit' : 'reply.write')}
          disabled={!online}
          onPress={() => setReplying(true)}
        />
      )}
      {replying && <ReplySheet review={review} onClose={() => setReplying(false)} />}
    </Card>
  );
}
