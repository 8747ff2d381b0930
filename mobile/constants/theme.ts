const SHARED_COLORS = {
  /** Use in place of `transparent`: NativeWind remounts a component whose classes start to use a CSS variable. */
  clear: '#00000000',
  'primary-fill': '#CC4A14',
  'success-fill': '#0B6B49',
  'danger-fill': '#B42318',
  'on-fill': '#FFFFFF',
  'tab-bar': '#1C1C1E',
  'on-tab-bar': '#ACACB2',
  paper: '#FFFFFF',
  ink: '#16266B',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F2F2F7',
  card: '#FFFFFF',
  /** A group that sits on a card or a sheet. */
  nested: '#F2F2F7',
  control: '#E5E5EA',
  foreground: '#11181C',
  muted: '#5F5F66',
  border: '#D1D1D6',
  /** Unlike `control`, it stands out from `nested` in both themes. */
  'neutral-tint': '#E5E5EA',
  primary: '#B8400E',
  'primary-tint': '#FCE9DF',
  success: '#0B6B49',
  'success-tint': '#DDF5E9',
  danger: '#B42318',
  'danger-tint': '#FDECEA',
  warning: '#7A5200',
  'warning-tint': '#FDF1CF',
  info: '#0B5F85',
  'info-tint': '#DDF1FB',
  agent: '#5B3CC4',
  'agent-tint': '#ECE7FD',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#000000',
  card: '#1C1C1E',
  nested: '#2C2C2E',
  control: '#2C2C2E',
  foreground: '#FFFFFF',
  muted: '#ACACB2',
  border: '#3A3A3C',
  'neutral-tint': '#3A3A3C',
  primary: '#FF8A5C',
  'primary-tint': '#3A1A0D',
  success: '#71DBA3',
  'success-tint': '#203A30',
  danger: '#FF9292',
  'danger-tint': '#412829',
  warning: '#F5C95B',
  'warning-tint': '#372C10',
  info: '#45BDF0',
  'info-tint': '#0F2732',
  agent: '#BBA7FF',
  'agent-tint': '#261E45',
};

/** tailwind.config.ts turns each token into a CSS variable and classes such as `bg-card`. */
export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** A tone is a text colour with the tint behind it. Tailwind finds only class names that are written out in full. */
export const TONES = {
  neutral: { color: 'muted', tintClassName: 'bg-neutral-tint' },
  primary: { color: 'primary', tintClassName: 'bg-primary-tint' },
  success: { color: 'success', tintClassName: 'bg-success-tint' },
  danger: { color: 'danger', tintClassName: 'bg-danger-tint' },
  warning: { color: 'warning', tintClassName: 'bg-warning-tint' },
  info: { color: 'info', tintClassName: 'bg-info-tint' },
  agent: { color: 'agent', tintClassName: 'bg-agent-tint' },
} as const;

export type Tone = keyof typeof TONES;

export const SCREEN_MARGIN = 16;
export const LONG_PRESS_DELAY_MS = 350;
export const ANIMATION_DURATION_MS = 220;
