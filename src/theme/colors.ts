export type ColorScheme = 'light' | 'dark';

export type Tone =
  'primary' | 'success' | 'warning' | 'danger' | 'violet' | 'neutral';

export interface ToneColors {
  /** Text and icons, on `tint`, a card or the page. */
  text: string;
  tint: string;
  /** Borders and bars. Its contrast is too low for text. */
  accent: string;
  /** A fill under `onSolid` text. */
  solid: string;
}

export interface Colors {
  page: string;
  card: string;
  muted: string;
  border: string;
  text: string;
  textSecondary: string;
  textOnMuted: string;
  onSolid: string;
  /** A badge or track on a solid fill or a gradient. */
  overlayOnSolid: string;
  backdrop: string;
  shadow: string;
  tones: Record<Tone, ToneColors>;
}

const lightColors: Colors = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  muted: '#F3F4F6',
  border: '#E5E7EB',
  text: '#111827',
  textSecondary: '#6B7280',
  textOnMuted: '#4B5563',
  onSolid: '#FFFFFF',
  overlayOnSolid: 'rgba(0, 0, 0, 0.22)',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  shadow: 'rgba(17, 24, 39, 0.12)',
  tones: {
    primary: {
      text: '#2563EB',
      tint: '#EFF6FF',
      accent: '#2563EB',
      solid: '#2563EB',
    },
    success: {
      text: '#047857',
      tint: '#D1FAE5',
      accent: '#10B981',
      solid: '#047857',
    },
    warning: {
      text: '#B45309',
      tint: '#FEF3C7',
      accent: '#F59E0B',
      solid: '#B45309',
    },
    danger: {
      text: '#B91C1C',
      tint: '#FEE2E2',
      accent: '#EF4444',
      solid: '#B91C1C',
    },
    violet: {
      text: '#6D28D9',
      tint: '#EDE9FE',
      accent: '#8B5CF6',
      solid: '#6D28D9',
    },
    neutral: {
      text: '#4B5563',
      tint: '#F3F4F6',
      accent: '#9CA3AF',
      solid: '#4B5563',
    },
  },
};

const darkColors: Colors = {
  page: '#111827',
  card: '#1F2937',
  muted: '#374151',
  border: '#374151',
  text: '#F9FAFB',
  textSecondary: '#9CA3AF',
  textOnMuted: '#D1D5DB',
  onSolid: '#FFFFFF',
  overlayOnSolid: 'rgba(0, 0, 0, 0.22)',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.45)',
  tones: {
    primary: {
      text: '#60A5FA',
      tint: '#172554',
      accent: '#60A5FA',
      solid: '#2563EB',
    },
    success: {
      text: '#34D399',
      tint: '#064E3B',
      accent: '#10B981',
      solid: '#047857',
    },
    warning: {
      text: '#FBBF24',
      tint: '#4A3410',
      accent: '#F59E0B',
      solid: '#B45309',
    },
    danger: {
      text: '#FCA5A5',
      tint: '#5F1D1D',
      accent: '#EF4444',
      solid: '#B91C1C',
    },
    violet: {
      text: '#C4B5FD',
      tint: '#3B2A6B',
      accent: '#8B5CF6',
      solid: '#6D28D9',
    },
    neutral: {
      text: '#D1D5DB',
      tint: '#374151',
      accent: '#6B7280',
      solid: '#4B5563',
    },
  },
};

export const colorsByScheme: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};

/** Fills of the logo and the main card, the same in both schemes. */
export const gradients = {
  primary: ['#2563EB', '#1E40AF'],
  success: ['#047857', '#064E3B'],
  warning: ['#B45309', '#78350F'],
} as const;

export type GradientName = keyof typeof gradients;
