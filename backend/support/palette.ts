/** The app's light colours, for mail and documents. */
export const palette = {
  page: '#F3F7F4',
  card: '#FFFFFF',
  inset: '#EFF6EE',
  line: '#E2E9E4',
  text: '#16201A',
  faint: '#5B6960',
  accent: '#10B981',
  onAccent: '#07130D',
  accentText: '#047857',
};
