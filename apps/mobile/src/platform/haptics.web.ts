// A browser's only haptic is the vibration motor, which is too coarse for a tap.
const still = () => {};

export const haptics = { light: still, medium: still, success: still, warning: still };
