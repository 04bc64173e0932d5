import { MAX_PHOTO_SIDE } from '@tradesman/contract/rules/photo-size';
import { Image } from 'expo-image';
import picker, { type Image as PickedImage } from 'react-native-image-crop-picker';
import { overOpenSheets } from '../../ui/layers';
import { JPEG_QUALITY, type Photos, type PhotoSource, type PickProblem } from '../photos';
import { sendWithProgress } from '../send-with-progress';

// Android writes a JPEG for any quality under 1. iOS needs `forceJpg`, or it hands a small PNG over as it is.
const OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  includeBase64: true,
  compressImageQuality: JPEG_QUALITY,
  compressImageMaxWidth: MAX_PHOTO_SIDE,
  compressImageMaxHeight: MAX_PHOTO_SIDE,
} as const;

const PROBLEMS: Partial<Record<string, PickProblem>> = {
  E_NO_CAMERA_PERMISSION: 'cameraRefused',
  E_NO_LIBRARY_PERMISSION: 'libraryRefused',
  E_CAMERA_IS_NOT_AVAILABLE: 'noCamera',
  E_CANNOT_LAUNCH_CAMERA: 'noCamera',
  E_FAILED_TO_OPEN_CAMERA: 'noCamera',
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: 'noCamera',
};

export const phonePhotos: Photos = {
  sources: ['camera', 'library'],

  async pick(source, max, waitText) {
    try {
      const images = await overOpenSheets(() => open(source, max, waitText));
      await removeCopies(images);
      const jpegs = images.flatMap((image) => image.data ?? []);
      return { jpegs, problem: jpegs.length < images.length ? 'unreadable' : undefined };
    } catch (error) {
      const { code = '' } = error as { code?: string };
      return {
        jpegs: [],
        problem: code === 'E_PICKER_CANCELLED' ? undefined : (PROBLEMS[code] ?? 'unreadable'),
      };
    }
  },

  send: sendWithProgress,

  async forget() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

async function open(source: PhotoSource, max: number, loadingLabelText: string): Promise<PickedImage[]> {
  if (source === 'camera') return [await picker.openCamera(OPTIONS)];
  if (max === 1) return [await picker.openPicker({ ...OPTIONS, loadingLabelText })];
  return picker.openPicker({ ...OPTIONS, loadingLabelText, multiple: true, maxFiles: max });
}

/**
 * The photos are in memory by now, so the picker's files go at once. On Android, `clean` misses the two folders of
 * the app's external storage that hold its results, and its copies of the originals with their GPS tags.
 */
async function removeCopies([image]: PickedImage[]): Promise<void> {
  const ownFolder = /^(.+\/Android\/data\/[^/]+)\/files\/Pictures\//.exec(image?.path ?? '')?.[1];
  const missed = ownFolder ? [`${ownFolder}/files/Pictures`, `${ownFolder}/cache/temp`] : [];
  await Promise.allSettled([picker.clean(), ...missed.map((folder) => picker.cleanSingle(folder))]);
}
