import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/row';
import { SideScroll } from '../../ui/side-scroll';
import { PhotoViewer } from './photo-viewer';
import { StoredPhoto } from './stored-photo';
import { Tile } from './tile';

interface PhotoStripProps {
  urls: readonly string[];
  /** One line that runs to the screen's edges, in place of wrapping. */
  scroll?: boolean;
  large?: boolean;
  onRemove?: (url: string) => void;
  /** They are the user's own and already sent, so each can be deleted once it is open. */
  deletable?: boolean;
  /** Further tiles. */
  children?: ReactNode;
}

/** Thumbnails that open full screen. */
export function PhotoStrip({
  urls,
  scroll,
  large,
  onRemove,
  deletable,
  children,
}: PhotoStripProps): ReactNode {
  const { t } = useTranslation('photos');
  const [opened, setOpened] = useState<number>();
  if (urls.length === 0 && !children) return null;

  const tiles = (
    <Row wrap={!scroll}>
      {urls.map((url, index) => (
        <Tile
          key={url}
          large={large}
          action={{
            label: t('nth', { number: index + 1, total: urls.length }),
            onPress: () => setOpened(index),
          }}
          removal={onRemove && { label: t('removeNth', { number: index + 1 }), onPress: () => onRemove(url) }}
        >
          <StoredPhoto url={url} size="thumbnail" />
        </Tile>
      ))}
      {children}
    </Row>
  );
  return (
    <>
      {scroll ? <SideScroll>{tiles}</SideScroll> : tiles}
      {opened !== undefined && (
        <PhotoViewer urls={urls} first={opened} deletable={deletable} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
