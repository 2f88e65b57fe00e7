// Both paths are in a 64 by 64 view box. The curve is clipped to the drop.
export const DROP_PATH = 'M32 5C32 5 12 27 12 40a20 20 0 0 0 40 0C52 27 32 5 32 5Z';
export const DECAY_CURVE_PATH = 'M8 20C18 36 30 42 56 43V64H8Z';
