/** Geometry of the logo, shared by the app, the icon script and the desktop page. */
export const brandMark = {
  viewBoxSize: 100,
  dotRadius: 10,
  innerArcs: {
    path: 'M32 32a25.5 25.5 0 0 0 0 36M68 32a25.5 25.5 0 0 1 0 36',
    strokeWidth: 5.5,
  },
  outerArcs: {
    path: 'M19.5 20a42.5 42.5 0 0 0 0 60M80.5 20a42.5 42.5 0 0 1 0 60',
    strokeWidth: 10,
  },
} as const;
