import type { PhotoSize } from '@tradesman/contract/api/photos';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useOnline } from '../../data/connection';
import { usePhoto } from '../../data/photos';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/tokens';

interface StoredPhotoProps {
  url: string;
  size: PhotoSize;
  label?: string;
}

/** Fills its parent with a photo from the server. One that failed to load is tried again when the connection returns. */
export function StoredPhoto({ url, size, label = '' }: StoredPhotoProps): ReactNode {
  const { t } = useTranslation('photos');
  const colors = useColors();
  const source = usePhoto(url, size);
  const online = useOnline();
  const [failed, setFailed] = useState<{ online: boolean }>();
  if (failed && failed.online !== online) setFailed(undefined);
  const [loaded, setLoaded] = useState(false);
  const full = size === 'full';
  return (
    <Stack grow align="center" justify="center">
      {failed && <Icon icon={ImageOff} size="large" color={full ? 'onPhoto' : 'muted'} />}
      {failed && full && <Text color="onPhoto">{t('notLoaded')}</Text>}
      {!failed && !loaded && full && <ActivityIndicator aria-hidden color={colors.onPhoto} />}
      {!failed && (
        <Image
          source={source}
          accessible={!!label}
          accessibilityLabel={label}
          contentFit={full ? 'contain' : 'cover'}
          allowDownscaling={!full}
          onLoad={() => setLoaded(true)}
          onError={() => setFailed({ online })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Stack>
  );
}
