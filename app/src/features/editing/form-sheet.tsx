export { SaveSheet as FormSheet } from './save-sheet';
