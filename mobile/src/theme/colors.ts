export const colors = {
  page: '#040507',
  panel: '#0B0F15',
  tile: '#141A23',
  raised: '#1C2531',
  field: '#222D3C',
  video: '#000000',

  text: '#FFFFFF',
  soft: '#E7ECF4',
  dim: '#B6C0D1',
  muted: '#8D9AAF',
  disabled: '#5A6576',
  inverse: '#0C1118',

  ember: '#FF7A3D',
  emberRim: '#FF9A66',
  emberTint: 'rgba(255, 122, 61, 0.15)',
  /** Lets the now-line show dimly through, behind the text. */
  onAir: 'rgba(59, 41, 40, 0.82)',
  /** For LIVE and recording alone. */
  live: '#E50914',
  success: '#46D369',
  warning: '#F5C518',
  info: '#7DB0FF',
  error: '#F87171',

  outline: 'rgba(170, 189, 214, 0.16)',
  outlineMedium: 'rgba(170, 189, 214, 0.26)',
  outlineStrong: 'rgba(170, 189, 214, 0.38)',
  skeleton: 'rgba(176, 198, 226, 0.09)',
  scrim: 'rgba(2, 3, 6, 0.86)',
  scrimLight: 'rgba(6, 9, 14, 0.62)',
} as const;

/** Grounds for the initials that stand in for a missing picture. */
export const standInFills = ['#3B2A5E', '#1F3F63', '#17504F', '#3F4A22', '#63381F', '#5E2540'];

/** Text and fill that go together, each with a contrast of at least 4.5. */
export const tones = {
  neutral: { ink: colors.soft, fill: colors.raised },
  brand: { ink: colors.emberRim, fill: colors.emberTint },
  live: { ink: colors.text, fill: colors.live },
  success: { ink: colors.success, fill: 'rgba(70, 211, 105, 0.15)' },
  warning: { ink: colors.warning, fill: 'rgba(245, 197, 24, 0.15)' },
  info: { ink: colors.info, fill: 'rgba(59, 130, 246, 0.15)' },
  error: { ink: colors.error, fill: 'rgba(229, 9, 20, 0.15)' },
} as const;

export type Tone = keyof typeof tones;
