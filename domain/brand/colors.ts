/** The colour tokens of the app, emails, pages, passes and PDFs. */
export const colors = {
  primary: '#FF8A3C',
  primarySurface: '#FFF3EB',
  primaryMuted: '#FFD9BF',
  textAccent: '#B84A00',
  text: '#2B1D16',
  textMuted: '#666666',
  textInverse: '#FFFFFF',
  background: '#FFFFFF',
  surface: '#FAFAFA',
  surfaceMuted: '#F3F3F3',
  border: '#EEEEEE',
  borderStrong: '#CFCFCF',
  success: '#2E7D32',
  successSurface: '#E8F5E9',
  warning: '#8A5A00',
  warningSurface: '#FFF4D6',
  danger: '#C62828',
  dangerSurface: '#FFEBEE',
  info: '#1565C0',
  infoSurface: '#E3F2FD',
  scannerBackground: '#0E110F',
  scannerSurface: '#121212',
  scannerControl: '#262626',
  scannerTextMuted: '#B8B8B8',
  scannerWarning: '#FFC53D',
  black: '#000000',
  white: '#FFFFFF',
  translucentWhite: 'rgba(255, 255, 255, 0.35)',
  backdrop: 'rgba(20, 12, 8, 0.5)',
  shadow: 'rgba(43, 29, 22, 0.1)',
  transparent: 'transparent',
} as const;

/** Colours for tracks and chart series; each has a contrast of at least 4.5:1 on white. */
export const categoryColors = [
  '#B84A00',
  '#1565C0',
  '#2E7D32',
  '#7B3FA0',
  '#8A5A00',
  '#C2185B',
  '#00707A',
  '#455A64',
] as const;

/** The four colours of Google's sign-in mark. */
export const googleColors = {blue: '#4285F4', green: '#34A853', yellow: '#FBBC05', red: '#EA4335'} as const;
