import type { ReactNode } from 'react';
import { usePublicPhoto } from '../../data/photos';
import { Avatar, type AvatarProps } from '../../ui/avatar';

interface PersonAvatarProps extends Omit<AvatarProps, 'source'> {
  photoUrl: string | null | undefined;
}

export function PersonAvatar({ photoUrl, ...avatar }: PersonAvatarProps): ReactNode {
  return <Avatar source={usePublicPhoto(photoUrl, 'thumbnail')} {...avatar} />;
}
