export const ANIMATION_DURATION_MS = 200;

/** Approximate duration of the native stack's push and pop animations. */
export const SCREEN_TRANSITION_MS = 300;
