import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { urlOnDevice } from '../../data/photos';
import { Badge } from '../../ui/badge';
import { ShareBar } from '../../ui/share-bar';
import { Stack } from '../../ui/stack';
import { Tile } from './tile';
import type { Upload } from './use-uploads';

interface UploadTileProps {
  upload: Upload;
  onRetry: (key: number) => void;
  onDrop: (key: number) => void;
}

export function UploadTile({
  upload: { key, jpeg, sent, error },
  onRetry,
  onDrop,
}: UploadTileProps): ReactNode {
  const { t } = useTranslation(['photos', 'ui']);
  const preview = useMemo(() => ({ uri: urlOnDevice(jpeg) }), [jpeg]);
  return (
    <Tile
      action={error ? { label: t('retry'), onPress: () => onRetry(key) } : undefined}
      removal={{ label: t('drop'), onPress: () => onDrop(key) }}
    >
      <Image
        source={preview}
        cachePolicy="none"
        accessibilityLabel=""
        style={[StyleSheet.absoluteFill, { opacity: 0.5 }]}
      />
      <Stack grow justify="end" padX={2} padY={2}>
        {error ? (
          <Badge tone="danger" icon={RotateCw} label={t('ui:retry')} />
        ) : (
          <Stack
            accessible
            role="progressbar"
            aria-label={t('sending')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(sent * 100)}
          >
            <ShareBar share={sent} />
          </Stack>
        )}
      </Stack>
    </Tile>
  );
}
