export { fixedColors, type Theme, type Tone } from './palette';
export * from './scales';
export * from './typography';
export * from './use-layout';
export * from './use-reduced-motion';
export * from './use-theme';
