import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Field, type FieldProps } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { SettingsButton } from '../../ui/settings-button';
import { Text } from '../../ui/text';
import { PhotoStrip } from './photo-strip';
import { Tile } from './tile';
import { useNewPhotos } from './use-new-photos';

export interface PhotoEditorProps extends Partial<FieldProps> {
  urls: readonly string[];
  max: number;
  /** For a form in which photos are an extra: until there is one, it is only a button. */
  compact?: boolean;
  onAdd: (url: string) => unknown;
  onRemove: (url: string) => void;
  /** True while a chosen photo is not yet among `urls`, a failed one included, so that no form is sent without it. */
  onBusyChange?: (busy: boolean) => void;
}

export function PhotoEditor({
  urls,
  max,
  compact,
  onAdd,
  onRemove,
  onBusyChange,
  ...field
}: PhotoEditorProps): ReactNode {
  const { t } = useTranslation('photos');
  const { picker, room, busy, problem, tiles } = useNewPhotos(max - urls.length, onAdd);

  const report = useEffectEvent((state: boolean) => onBusyChange?.(state));
  useEffect(() => {
    if (!busy) return undefined;
    report(true);
    return () => report(false);
  }, [busy]);

  const isButton = compact && room === max;
  return (
    <Field label={t('photos')} hideLabel={isButton} {...field} error={problem ?? field.error}>
      {isButton ? (
        <Row gap={3}>
          <Button small variant="secondary" icon={Camera} label={t('add')} onPress={picker.open} />
          <Text variant="small" color="muted">
            {t('upTo', { max })}
          </Text>
        </Row>
      ) : (
        <PhotoStrip urls={urls} onRemove={onRemove}>
          {tiles}
          {room > 0 && (
            <Tile vacant action={{ label: t('add'), onPress: picker.open }}>
              <Icon icon={Camera} size="large" color="primary" />
              <Text variant="smallStrong" color="primary">
                {t('addShort')}
              </Text>
            </Tile>
          )}
        </PhotoStrip>
      )}
      {picker.refused && <SettingsButton />}
      {picker.sheet}
    </Field>
  );
}
