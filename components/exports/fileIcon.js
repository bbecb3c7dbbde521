export const fileIconFor = (mimeType) =>
  mimeType === 'image/svg+xml' ? 'shapes-outline' : 'image-outline';
