const BRAND = { brand: '#27798D', brandSun: '#FFD9A8', onBrand: '#FFFFFF', accent: '#5DBCD2' };

// A call is dark in both themes.
const STAGE = {
  stage: '#0F172A',
  stageCard: '#1E293B',
  stageControl: '#334155',
  onStage: '#FFFFFF',
};

export const LIGHT = {
  ...BRAND,
  ...STAGE,
  page: '#F4F7F8',
  card: '#FFFFFF',
  muted: '#F0F4F5',
  tint: '#E8F7FA',
  tabBar: '#F8FCFD',
  track: '#E6ECEE',
  hairline: 'rgba(0, 0, 0, 0.06)',
  fieldBorder: '#79909C',
  scrim: 'rgba(0, 0, 0, 0.5)',
  text: '#1A2B32',
  secondary: '#5C6B73',
  primary: '#27798D',
  onPrimary: '#FFFFFF',
  link: '#27798D',
  deep: '#005F73',
  danger: '#C62828',
  dangerTint: '#FFEBEE',
  success: '#2E7D32',
  successTint: '#E8F5E9',
  warning: '#B45309',
  warningTint: '#FEF3C7',
  lavender: '#483D8B',
  lavenderTint: '#E6E6FA',
};

export const DARK = {
  ...BRAND,
  ...STAGE,
  page: '#0E191D',
  card: '#16252B',
  muted: '#1E3138',
  tint: '#123640',
  tabBar: '#1A2C33',
  track: '#1E3138',
  hairline: 'rgba(255, 255, 255, 0.08)',
  fieldBorder: '#6C858E',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#E8F1F3',
  secondary: '#9FB3BA',
  primary: '#5DBCD2',
  onPrimary: '#0E191D',
  link: '#8AD3E3',
  deep: '#8AD3E3',
  danger: '#FF8A80',
  dangerTint: '#3B1D1F',
  success: '#81C784',
  successTint: '#16301F',
  warning: '#FBBF24',
  warningTint: '#3A2C0E',
  lavender: '#C5BFF5',
  lavenderTint: '#2A2748',
};

/** Pairs of colour names that are legible together in both themes. */
export const TONES = {
  info: { ink: 'deep', ground: 'tint' },
  neutral: { ink: 'secondary', ground: 'track' },
  success: { ink: 'success', ground: 'successTint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  danger: { ink: 'danger', ground: 'dangerTint' },
  lavender: { ink: 'lavender', ground: 'lavenderTint' },
};
