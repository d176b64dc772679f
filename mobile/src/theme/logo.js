/** A visitor's badge on its lanyard, as SVG paths in a square of `side`. The icons and the splash screen are drawn from it. */
export const LOGO = {
  side: 96,
  lanyard: { d: 'M35 4 48 26 61 4', fill: 'none', strokeWidth: 6, strokeLinecap: 'round', strokeLinejoin: 'round' },
  badge: {
    d: [
      'M29 24h38a10 10 0 0 1 10 10v50a10 10 0 0 1-10 10H29a10 10 0 0 1-10-10V34a10 10 0 0 1 10-10Z',
      // The slot, the head and the shoulders are holes.
      'M42.5 31h11a2.5 2.5 0 0 1 0 5h-11a2.5 2.5 0 0 1 0-5Z',
      'M39 54a9 9 0 0 1 18 0a9 9 0 0 1-18 0Z',
      'M31 83a17 16 0 0 1 34 0Z',
    ].join(''),
    fillRule: 'evenodd',
  },
};
