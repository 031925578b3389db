export const photoUrl = photoId => (photoId ? `/photos/${photoId}` : null);
