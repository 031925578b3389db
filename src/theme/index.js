export { TONES } from './colors.js';
export * from './radius.js';
export * from './scheme.js';
export * from './shadows.js';
export * from './spacing.js';
export * from './typography.js';
