import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/icon-button';
import { Overlay } from '../../ui/overlay';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/tokens';
import { DeletePhotoButton } from './delete-photo-button';
import { StoredPhoto } from './stored-photo';

interface PhotoViewerProps {
  urls: readonly string[];
  first: number;
  deletable?: boolean;
  onClose: () => void;
}

export function PhotoViewer({ urls, first, deletable, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation(['photos', 'ui']);
  const colors = useColors();
  const { width } = useWindowDimensions();
  const pager = useRef<ScrollView>(null);
  const [shown, setShown] = useState(first);
  const shownUrl = urls[shown];
  const turnTo = (index: number): void => pager.current?.scrollTo({ x: index * width, animated: false });
  const turnBy = (step: number): void => turnTo((shown + step + urls.length) % urls.length);
  const nameOf = (index: number): string => t('nth', { number: index + 1, total: urls.length });

  return (
    <Overlay label={t('photos')} onClose={onClose}>
      <SafeAreaView edges={['top', 'bottom']} style={[styles.fill, { backgroundColor: colors.photoGround }]}>
        <Row padX={4} padY={2}>
          <Text variant="strong" color="onPhoto" aria-live="polite" grow>
            {nameOf(shown)}
          </Text>
          {deletable && !!shownUrl && <DeletePhotoButton url={shownUrl} onDeleted={onClose} />}
          <IconButton icon={X} variant="onPhoto" label={t('ui:close')} onPress={onClose} />
        </Row>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onContentSizeChange={() => turnTo(shown)}
          onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {urls.map((url, index) => (
            <View key={url} style={{ width, height: '100%' }}>
              {Math.abs(index - shown) <= 1 && (
                <ScrollView maximumZoomScale={4} contentContainerStyle={styles.fill}>
                  <StoredPhoto url={url} size="full" label={nameOf(index)} />
                </ScrollView>
              )}
            </View>
          ))}
        </ScrollView>
        {urls.length > 1 && (
          <Row justify="center" gap={10} padY={3}>
            <IconButton
              icon={ChevronLeft}
              variant="onPhoto"
              label={t('previous')}
              onPress={() => turnBy(-1)}
            />
            <IconButton icon={ChevronRight} variant="onPhoto" label={t('next')} onPress={() => turnBy(1)} />
          </Row>
        )}
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
