export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radii = {
  badge: 4,
  thumbnail: 8,
  field: 12,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  sidePadding: 16,
  rowHeight: 56,
  /** Limits sheets and forms in landscape and on tablets. */
  maxContentWidth: 520,
} as const;

export const opacities = {pressed: 0.7, disabled: 0.4} as const;

/** Reanimated skips these animations when the system's reduce-motion setting is on. */
export const animations = {
  pressedScale: 0.97,
  pressSpring: {duration: 120, dampingRatio: 0.9},
  slideSpring: {duration: 320, dampingRatio: 1},
  fade: {duration: 180},
} as const;
