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

export type PaletteName = 'lavender';

export const PALETTES: Record<PaletteName, Record<'light' | 'dark', Theme>> = {
  lavender: {
    light: {
      isDark: false,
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
      backdrop: '#05040F80',
    },
    dark: {
      isDark: true,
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
      backdrop: '#000000A6',
    },
  },
};
