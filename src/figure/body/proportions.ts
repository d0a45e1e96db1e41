export const THIGH = 41;
export const SHIN = 39;
export const UPPER_ARM = 28;
export const FOREARM = 24;

export const SPINE_SEGMENT = 7;
/** From her midline to each joint. */
export const HIP_OUT = 8;
export const SHOULDER_OUT = 13;

/** Above the floor, with the foot, hand or forearm flat on it. */
export const ANKLE_HEIGHT = 7;
export const WRIST_HEIGHT = 3;
export const ELBOW_HEIGHT = 3.5;

/** The two round pads that a foot rolls on, ahead of the ankle. */
export const BALL = { ahead: 12, radius: 2.2 };
export const HEEL = { ahead: -1.6, radius: 3.3 };

/** Multiplies an outward length into a leftward one. */
export type Outward = 1 | -1;
export const LEFT: Outward = 1;
export const RIGHT: Outward = -1;
