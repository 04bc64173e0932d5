/** In pixels. The app shrinks a photo to this before sending it, and the server stores nothing larger. */
export const MAX_PHOTO_SIDE = 2048;
