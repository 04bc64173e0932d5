import type { ReactNode } from 'react';
import { bindToForm } from '../../ui/form-fields';
import { PhotoEditor, type PhotoEditorProps } from './photo-editor';

interface PhotoFieldProps extends Omit<PhotoEditorProps, 'urls' | 'onAdd' | 'onRemove'> {
  value: readonly string[];
  onChange: (urls: string[]) => void;
}

/** A form's photos. Each is uploaded as soon as it is chosen, and the form holds their URLs. */
export function PhotoField({ value, onChange, ...editor }: PhotoFieldProps): ReactNode {
  return (
    <PhotoEditor
      urls={value}
      onAdd={(url) => onChange([...new Set([...value, url])])}
      onRemove={(url) => onChange(value.filter((kept) => kept !== url))}
      {...editor}
    />
  );
}

export const FormPhotoField = bindToForm(PhotoField);
