/** The logo, a balloon that lifts an armchair, as paths in a square. The app and its icons draw them. */
export const LOGO_VIEW_BOX = '0 0 100 100';

export const LOGO_PATHS = [
  // Balloon, with a cut-out highlight
  'M50 4c-12.2 0-21 9-21 20.5C29 35.5 38 45 47.5 47.2L45.5 52h9l-2-4.8C62 45 71 35.5 71 24.5 71 13 62.2 4 50 4zM48 11.5a1.8 1.8 0 0 1 .6 3.5c-4.6.9-7.9 4.3-8.5 8.8a1.8 1.8 0 0 1-3.6-.5c.8-6 5.3-10.7 11.5-11.8z',
  // String
  'M48.8 51h2.4v12h-2.4z',
  // Backrest
  'M37 61h26a7 7 0 0 1 7 7v.5c-4.5 1-7.5 4.5-7.5 9h-25c0-4.5-3-8-7.5-9V68a7 7 0 0 1 7-7z',
  // Seat, armrests and legs
  'M28.5 71.5a6 6 0 0 1 6 6v3h31v-3a6 6 0 0 1 12 0V86a5 5 0 0 1-5 5H71v2.5a2.5 2.5 0 0 1-5 0V91H34v2.5a2.5 2.5 0 0 1-5 0V91h-1.5a5 5 0 0 1-5-5v-8.5a6 6 0 0 1 6-6z',
];
