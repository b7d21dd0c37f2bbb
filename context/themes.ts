/** The colours of one of the three stacked feature cards. */
interface FeatureColours {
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

export const LIGHT: Theme = {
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

export const DARK: Theme = {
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

export type Tone = 'ink' | 'muted' | 'good' | 'warning' | 'danger';
