import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import type { PhotoSource } from '../../device/photos';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

const ICONS = { camera: Camera, library: Images };

export interface PhotoPicker {
  open: () => void;
  /** True from the opening of the device's picker until its photos are compressed. */
  picking: boolean;
  problem: string | undefined;
  /** True when the problem is a refused permission. */
  refused: boolean;
  dismissProblem: () => void;
  /** Render it: it asks "camera or library?" on a device that has both. */
  sheet: ReactNode;
}

export function usePhotoPicker(room: number, onPicked: (jpegs: string[]) => void): PhotoPicker {
  const { t } = useTranslation('photos');
  const { photos } = useDevice();
  const [asking, setAsking] = useState(false);
  const [picking, setPicking] = useState(false);
  const [problem, setProblem] = useState<{ message: string; refused?: boolean }>();

  async function pickFrom(source: PhotoSource): Promise<void> {
    setAsking(false);
    setProblem(undefined);
    setPicking(true);
    const picked = await photos.pick(source, room, t('preparing'));
    setPicking(false);
    const refused = picked.problem === 'cameraRefused' || picked.problem === 'libraryRefused';
    if (picked.problem) setProblem({ message: t(`problems.${picked.problem}`), refused });
    else if (picked.jpegs.length > room)
      setProblem({ message: t('leftOut', { count: picked.jpegs.length - room }) });
    onPicked(picked.jpegs.slice(0, room));
  }

  return {
    open: () => (photos.sources.includes('camera') ? setAsking(true) : void pickFrom('library')),
    picking,
    problem: problem?.message,
    refused: !!problem?.refused,
    dismissProblem: () => setProblem(undefined),
    sheet: asking && (
      <Sheet title={t('add')} onClose={() => setAsking(false)}>
        <Card divided>
          {photos.sources.map((source) => (
            <ListRow
              key={source}
              icon={ICONS[source]}
              title={t(`sources.${source}`)}
              onPress={() => pickFrom(source)}
            />
          ))}
        </Card>
      </Sheet>
    ),
  };
}
