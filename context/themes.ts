import type { PaidThemeId } from '../billing/products';

/** The colours of one of the three stacked feature cards. */
export interface FeatureColours {
  fill: string;
  ink: string;
}

export interface Theme {
  dark: boolean;
  ground: string;
  ink: string;
  /** Secondary text. */
  muted: string;
  card: string;
  hairline: string;
  /** Buttons and chosen options, and the text on them. */
  action: string;
  onAction: string;
  /** Colour carries meaning only, and always has a word beside it. */
  good: string;
  warning: string;
  danger: string;
  scrim: string;
  shadow: string;
  features: readonly [FeatureColours, FeatureColours, FeatureColours];
}

const LIGHT: Theme = {
  dark: false,
  ground: '#FFFFFF',
  ink: '#000000',
  muted: '#5C5C5C',
  card: '#F7F7F7',
  hairline: '#00000033',
  action: '#000000',
  onAction: '#FFFFFF',
  good: '#146C2E',
  warning: '#8A5200',
  danger: '#B3261E',
  scrim: '#00000080',
  shadow: '#00000014',
  features: [
    { fill: '#000000', ink: '#FFFFFF' },
    { fill: '#666666', ink: '#FFFFFF' },
    { fill: '#D3D3D3', ink: '#000000' },
  ],
};

const DARK: Theme = {
  dark: true,
  ground: '#121212',
  ink: '#FFFFFF',
  muted: '#B0B0B0',
  card: '#1E1E1E',
  hairline: '#FFFFFF29',
  action: '#FFFFFF',
  onAction: '#000000',
  good: '#6DD58C',
  warning: '#F5C04A',
  danger: '#FF8A80',
  scrim: '#000000B3',
  shadow: '#00000066',
  features: [
    { fill: '#FFFFFF', ink: '#000000' },
    { fill: '#4A4A4A', ink: '#FFFFFF' },
    { fill: '#262626', ink: '#FFFFFF' },
  ],
};

/** Green lume on a dial at night. */
const LUME: Theme = {
  ...DARK,
  ground: '#07110D',
  ink: '#E4FFEC',
  muted: '#9CBFA9',
  card: '#10201A',
  hairline: '#A6F7BF33',
  action: '#A6F7BF',
  onAction: '#06210F',
  features: [
    { fill: '#A6F7BF', ink: '#06210F' },
    { fill: '#24573C', ink: '#E4FFEC' },
    { fill: '#162E23', ink: '#E4FFEC' },
  ],
};

/** A copper-pink dial with dark numerals. */
const SALMON: Theme = {
  ...LIGHT,
  ground: '#FBE4D8',
  ink: '#2E140C',
  muted: '#6B4234',
  card: '#FFF2EA',
  hairline: '#2E140C38',
  action: '#5E2414',
  onAction: '#FFF2EA',
  warning: '#7A4800',
  danger: '#A31A22',
  features: [
    { fill: '#5E2414', ink: '#FFF2EA' },
    { fill: '#9E4A2F', ink: '#FFF7F2' },
    { fill: '#F0B79D', ink: '#2E140C' },
  ],
};

/** Heat-blued steel with gilt markers. */
const BLUED: Theme = {
  ...DARK,
  ground: '#0A1633',
  ink: '#F3F5FC',
  muted: '#AAB8DB',
  card: '#142449',
  hairline: '#C9D6FF33',
  action: '#EBCB8B',
  onAction: '#1C1403',
  features: [
    { fill: '#EBCB8B', ink: '#1C1403' },
    { fill: '#2B4A99', ink: '#F3F5FC' },
    { fill: '#1A2D5A', ink: '#F3F5FC' },
  ],
};

export const THEMES: Record<'light' | 'dark' | PaidThemeId, Theme> = {
  light: LIGHT,
  dark: DARK,
  lume: LUME,
  salmon: SALMON,
  blued: BLUED,
};

export type Tone = 'ink' | 'muted' | 'good' | 'warning' | 'danger';
