export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const RADIUS = {small: 10, button: 14, card: 16, sheet: 24, pill: 999};
export const MIN_TOUCH_SIZE = 48;
export const DISABLED_OPACITY = 0.45;

// The header, the camera and Analyzing are navy in both color schemes.
const BRAND_COLORS = {
  gradientStart: '#1A508C',
  gradientEnd: '#0D3B66',
  onGradient: '#FFFFFF',
  onGradientMuted: '#CFE0F5',
  onGradientAccent: '#BFDBFE',
  onGradientSuccess: '#86EFAC',
  onGradientTint: 'rgba(255, 255, 255, 0.14)',
  cameraBackground: '#0B1F38',
  cameraControl: 'rgba(15, 23, 36, 0.92)',
  // Keeps the toolbar's contrast above 4.5 in front of white paper.
  cameraScrim: 'rgba(6, 12, 22, 0.72)',
  scrim: 'rgba(6, 12, 22, 0.6)',
  illustrationAccent: '#F5B62F',
  transparent: 'transparent',
};

export const LIGHT_THEME = {
  isDark: false,
  colors: {
    ...BRAND_COLORS,
    background: '#F8FAFC',
    surface: '#FFFFFF',
    text: '#1E293B',
    muted: '#566579',
    primary: '#1A508C',
    onPrimary: '#FFFFFF',
    primaryTint: '#E6EEF7',
    border: '#E2E8F0',
    shadow: 'rgba(26, 80, 140, 0.07)',
    success: '#166534',
    successTint: '#DCFCE7',
    danger: '#C62828',
    dangerTint: '#FDECEC',
    warning: '#92400E',
    warningTint: '#FEF3C7',
    illustrationStroke: '#96BFEE',
    illustrationFill: '#C5DBF5',
  },
  categoryColors: {
    document: {color: '#1A508C', tint: '#E6EEF7'},
    parcel: {color: '#9A4A08', tint: '#FEF0DC'},
    medicine: {color: '#0F6B64', tint: '#DDF5F1'},
    landmark: {color: '#6236C9', tint: '#EEE9FD'},
    wine: {color: '#9F1239', tint: '#FDE7EC'},
    quiz: {color: '#0369A1', tint: '#E0F2FE'},
    nature: {color: '#3F6212', tint: '#EBF6D9'},
    unknown: {color: '#475569', tint: '#EEF2F6'},
  },
};

export const DARK_THEME = {
  isDark: true,
  colors: {
    ...BRAND_COLORS,
    background: '#0B1624',
    surface: '#142337',
    text: '#E8EEF6',
    muted: '#9FB0C6',
    primary: '#8FBDF5',
    onPrimary: '#0B1624',
    primaryTint: '#1B3352',
    border: '#24374F',
    shadow: 'rgba(0, 0, 0, 0.2)',
    scrim: 'rgba(0, 0, 0, 0.76)',
    success: '#86EFAC',
    successTint: '#12351F',
    danger: '#FCA5A5',
    dangerTint: '#3F1D24',
    warning: '#FCD34D',
    warningTint: '#3A2E10',
    illustrationStroke: '#4F7FB8',
    illustrationFill: '#2C4C74',
  },
  categoryColors: {
    document: {color: '#8FBDF5', tint: '#1B3352'},
    parcel: {color: '#FDBA74', tint: '#3B2A16'},
    medicine: {color: '#5EEAD4', tint: '#113A3A'},
    landmark: {color: '#C4B5FD', tint: '#2C2552'},
    wine: {color: '#FDA4AF', tint: '#431B2C'},
    quiz: {color: '#7DD3FC', tint: '#11344B'},
    nature: {color: '#BEF264', tint: '#26361A'},
    unknown: {color: '#CBD5E1', tint: '#263447'},
  },
};
