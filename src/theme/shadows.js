export const shadows = {
  small: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.06)' },
  medium: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.08)' },
  large: { boxShadow: '0 8px 20px rgba(0, 0, 0, 0.1)' },
};
