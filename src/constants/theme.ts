import type {TextStyle} from 'react-native';
import {colors} from '../../domain/brand/colors';

export {colors, googleColors} from '../../domain/brand/colors';
export type ColorName = keyof typeof colors;

export const spacing = {xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32} as const;
export const SCREEN_GUTTER = spacing.lg;

export const radii = {control: 12, field: 14, card: 16, imageCard: 24, sheet: 32, round: 999} as const;

export const sizes = {control: 52, touchTarget: 44, narrowContent: 600, wideContent: 1200} as const;

export const breakpoints = {tablet: 600, desktop: 1000} as const;

export const shadows = {
  card: `0 4px 14px ${colors.shadow}`,
  control: `0 1px 4px ${colors.shadow}`,
  footer: `0 -2px 12px ${colors.shadow}`,
} as const;

export const typography = {
  display: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  headline: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  title: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  bodyBold: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  bodyMedium: {fontSize: 16, lineHeight: 22, fontWeight: '500'},
  body: {fontSize: 16, lineHeight: 23, fontWeight: '400'},
  labelBold: {fontSize: 14, lineHeight: 20, fontWeight: '700'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '500'},
  detail: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  captionBold: {fontSize: 12, lineHeight: 16, fontWeight: '700'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
} as const satisfies Record<string, TextStyle>;

export const tones = {
  neutral: {foreground: 'textMuted', background: 'surfaceMuted'},
  plain: {foreground: 'text', background: 'background'},
  primary: {foreground: 'text', background: 'primary'},
  accent: {foreground: 'textAccent', background: 'primarySurface'},
  success: {foreground: 'success', background: 'successSurface'},
  warning: {foreground: 'warning', background: 'warningSurface'},
  danger: {foreground: 'danger', background: 'dangerSurface'},
  info: {foreground: 'info', background: 'infoSurface'},
  dark: {foreground: 'textInverse', background: 'scannerControl'},
} as const satisfies Record<string, {foreground: ColorName; background: ColorName}>;
export type Tone = keyof typeof tones;
