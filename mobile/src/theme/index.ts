export { colors, standInFills, tones, type Tone } from './colors';
export { CONTENT_MAX_WIDTH, radius, space, TOUCH_TARGET } from './metrics';
export { fonts, PINNED_TEXT_SCALE, typeScale, type TypeVariant } from './type';
