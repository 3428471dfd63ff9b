/** The colors that text, icons and borders can take. */
export interface ThemeColors {
  primary: string;
  onPrimary: string;
  onSummaryCard: string;
  text: string;
  textMuted: string;
  divider: string;
  success: string;
  warning: string;
  danger: string;
}

export interface Theme extends ThemeColors {
  isDark: boolean;
  backgroundGradient: [string, string];
  summaryCardGradient: [string, string];
  surface: string;
  surfaceRaised: string;
  backdrop: string;
  subjectColors: string[];
  subjectFills: string[];
}

// Status and subject colors mean the same in every palette.
const SHARED_LIGHT_COLORS = {
  isDark: false,
  backdrop: '#05040F80',
  success: '#005A44',
  warning: '#7A3B00',
  danger: '#A10022',
  subjectColors: [
    '#1240BC',
    '#9E3306',
    '#6B5200',
    '#126A2C',
    '#7F4A1C',
    '#006175',
    '#9C1C84',
    '#4A6200',
    '#005F55',
    '#424C73',
    '#6421B8',
    '#A31D55',
  ],
  subjectFills: [
    '#C3D8FF',
    '#FFD5BD',
    '#FFEFA8',
    '#C8F0D0',
    '#F0DDC6',
    '#BFECF7',
    '#FCCDF3',
    '#E0F2AE',
    '#B8F0E4',
    '#D9DFEA',
    '#DCC2FF',
    '#FFD1E1',
  ],
};

const SHARED_DARK_COLORS = {
  isDark: true,
  backdrop: '#000000A6',
  success: '#5CF0A4',
  warning: '#FFC266',
  danger: '#FF7A96',
  subjectColors: [
    '#84A9FF',
    '#FFA375',
    '#F2D65C',
    '#74DD95',
    '#DDB48A',
    '#5FD7EC',
    '#F78FE2',
    '#BFE062',
    '#55E3C6',
    '#AEB8DE',
    '#C79BFF',
    '#FF94BD',
  ],
  subjectFills: [
    '#14235A',
    '#3D1F1B',
    '#332D16',
    '#0F3024',
    '#302423',
    '#0C2D45',
    '#391448',
    '#232F1A',
    '#0A3235',
    '#20233F',
    '#2D1759',
    '#3B1434',
  ],
};

export const PALETTE_NAMES = ['lavender', 'ocean', 'mint', 'apricot'] as const;

export type PaletteName = (typeof PALETTE_NAMES)[number];

export const PALETTES: Record<PaletteName, Record<'light' | 'dark', Theme>> = {
  lavender: {
    light: {
      ...SHARED_LIGHT_COLORS,
      backgroundGradient: ['#EEEBFF', '#CDC5FF'],
      summaryCardGradient: ['#1A0A6B', '#331DA3'],
      onSummaryCard: '#F1EEFF',
      surface: '#FFFFFF73',
      surfaceRaised: '#F4F2FF',
      primary: '#1A0A6B',
      onPrimary: '#F1EEFF',
      text: '#120552',
      textMuted: '#463C87',
      divider: '#1A0A6B47',
    },
    dark: {
      ...SHARED_DARK_COLORS,
      backgroundGradient: ['#05040F', '#120B3A'],
      summaryCardGradient: ['#23128F', '#3D22D6'],
      onSummaryCard: '#F1EEFF',
      surface: '#8F7DFF1A',
      surfaceRaised: '#171046',
      primary: '#9E8EFF',
      onPrimary: '#07041C',
      text: '#E3DEFF',
      textMuted: '#A79EDD',
      divider: '#9E8EFF4D',
    },
  },
  ocean: {
    light: {
      ...SHARED_LIGHT_COLORS,
      backgroundGradient: ['#E8F4FF', '#B7DAFA'],
      summaryCardGradient: ['#05305E', '#0B559E'],
      onSummaryCard: '#ECF6FF',
      surface: '#FFFFFF73',
      surfaceRaised: '#F1F8FF',
      primary: '#05305E',
      onPrimary: '#ECF6FF',
      text: '#032243',
      textMuted: '#2C4D72',
      divider: '#05305E47',
    },
    dark: {
      ...SHARED_DARK_COLORS,
      backgroundGradient: ['#020810', '#061C38'],
      summaryCardGradient: ['#073A72', '#0B5BB0'],
      onSummaryCard: '#ECF6FF',
      surface: '#66B3FF1A',
      surfaceRaised: '#0A2344',
      primary: '#74B9FF',
      onPrimary: '#02101F',
      text: '#DAECFF',
      textMuted: '#93B5D9',
      divider: '#74B9FF4D',
    },
  },
  mint: {
    light: {
      ...SHARED_LIGHT_COLORS,
      backgroundGradient: ['#E9FAF1', '#B2E6CE'],
      summaryCardGradient: ['#053B2C', '#0A6048'],
      onSummaryCard: '#EBFBF3',
      surface: '#FFFFFF73',
      surfaceRaised: '#F1FCF6',
      primary: '#053B2C',
      onPrimary: '#EBFBF3',
      text: '#03291E',
      textMuted: '#2A5446',
      divider: '#053B2C47',
    },
    dark: {
      ...SHARED_DARK_COLORS,
      backgroundGradient: ['#020B08', '#05231A'],
      summaryCardGradient: ['#064634', '#09694E'],
      onSummaryCard: '#EBFBF3',
      surface: '#5FD9AA1A',
      surfaceRaised: '#082B20',
      primary: '#63DBAE',
      onPrimary: '#02140E',
      text: '#D8F7EA',
      textMuted: '#8FC2AE',
      divider: '#63DBAE4D',
    },
  },
  apricot: {
    light: {
      ...SHARED_LIGHT_COLORS,
      backgroundGradient: ['#FFF2E6', '#FBD0AE'],
      summaryCardGradient: ['#4D2108', '#853C10'],
      onSummaryCard: '#FFF4EA',
      surface: '#FFFFFF73',
      surfaceRaised: '#FFF7F0',
      primary: '#4D2108',
      onPrimary: '#FFF4EA',
      text: '#371604',
      textMuted: '#66422B',
      divider: '#4D210847',
    },
    dark: {
      ...SHARED_DARK_COLORS,
      backgroundGradient: ['#0D0603', '#2B1407'],
      summaryCardGradient: ['#63290A', '#94410F'],
      onSummaryCard: '#FFF4EA',
      surface: '#FFAB6B1A',
      surfaceRaised: '#331A0B',
      primary: '#FFB27A',
      onPrimary: '#1C0C02',
      text: '#FFE9D9',
      textMuted: '#D6AE92',
      divider: '#FFB27A4D',
    },
  },
};
