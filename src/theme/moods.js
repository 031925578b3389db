/** A face's colour for each score, from dusk to sun. None is red: a hard day is not an error. */
export const MOOD_FILLS = { 1: '#C3BDF0', 2: '#AECDF2', 3: '#B4E2E4', 4: '#C2E6B0', 5: '#FFD98F' };

/** The faces are light in both themes, so their features are always dark. */
export const FACE_INK = '#1A2B32';
export const FACE_BLUSH = 'rgba(240, 120, 100, 0.35)';
