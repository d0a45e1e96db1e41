import type { FigureId } from '../figureId';
import type { Vec } from '../vector';

// Lengths are centimetres and angles degrees. A limb's points are [forward, up, out]: `out` is away from
// her midline, so the same numbers suit either side. docs/figure.md has the walk-through.

/** Where her trunk is. A key names one of these, and the pose blends from one to the next. */
export type TrunkPlaces = {
  /** [forward, sink, left]: the pelvis as high as her `floor` feet allow, less `sink`. */
  stand: Vec;
  /** The point between her hip joints. */
  pelvis: Vec;
  /** [x, y, radius]: the pelvis circles her knees or ankles, at the angle `swing`. */
  pivot: Vec;
  /** The point between her shoulder joints. */
  shoulders: Vec;
};

/** How far it leans. A key names one of these. */
export type TrunkLeans = {
  /** 0 upright, 90 face down, -90 on her back. */
  lean: number;
  /** [x, y, reach]: whatever lean keeps the supporting shoulder that far from a wrist or an elbow. */
  prop: Vec;
};

export type TrunkPose = TrunkPlaces &
  TrunkLeans & {
    /** For `pivot`: 90 is straight above it, 0 level in front, 180 level behind. */
    swing: number;
    /** The whole trunk to her left: about the vertical, sideways, and about her own spine. */
    turn: number;
    tilt: number;
    roll: number;
    /** [round forward, bend left, twist left], shared along the spine. */
    spine: Vec;
    /** Tucks the tailbone under and leaves the chest as it is. Negative hollows the lower back. */
    tuck: number;
    /** [nod down, tilt left, turn left] */
    head: Vec;
    /** How far the belly swells. */
    belly: number;
  };

/** Where a hand is. A key names one of these. All but `aim` and `elbow` place the wrist. */
export type ArmPlaces = {
  /** [raise, out, elbow bend] from the chest. Raise: 0 hanging, 180 overhead. Out: 0 forward, 90 sideways. */
  aim: Vec;
  /** [x, lift, out]: flat on the mat. Between two such places the hand lifts by itself. */
  floor: Vec;
  /** [x, lift, out] of the elbow, with the forearm along the mat. */
  elbow: Vec;
  pin: Vec;
  /** From the pelvis, from between the shoulders, and from the head's centre, each along its own axes. */
  onPelvis: Vec;
  onChest: Vec;
  onHead: Vec;
  /** [front, down from the hip, out] on the leg of the same side, or the other. The knee is at 41. */
  onLeg: Vec;
  onOtherLeg: Vec;
};

export type ArmPose = ArmPlaces & {
  /** Swivels the elbow: 0 points back or down, 90 out to the side. */
  elbowOut: number;
  /** Rolls the forearm. With the arm forward: 0 thumb up, 90 palm down, -90 palm up. */
  palm: number;
  /** Bends the hand towards the palm. */
  wrist: number;
  /** Where a hand or forearm on the mat points: 0 forward, 90 out, 180 back. */
  fingersOut: number;
  /** 0 straight fingers to 1 a fist, and 0 together to 1 splayed. */
  curl: number;
  spread: number;
  /** Moves the shoulder joint itself. */
  shrug: Vec;
};

/** Where a foot is. A key names one of these. */
export type LegPlaces = {
  /** [forward, out, knee bend] from the pelvis. */
  aim: Vec;
  /** [x, lift, out], under the ankle of the flat foot. Between two such places the foot steps by itself. */
  floor: Vec;
  /** The ankle. */
  pin: Vec;
};

export type LegPose = LegPlaces & {
  /** Swivels the knee outwards. */
  kneeOut: number;
  /** Raises the hip joint. About 1 takes a knee off the mat before it swings. */
  hitch: number;
  /** For a `floor` foot: raises the heel about the ball, or if negative the toes about the heel. */
  heel: number;
  toesOut: number;
  /** For any other foot: points it, or if negative pulls it up. */
  point: number;
};

export type Pose = Partial<
  TrunkPose &
    Record<'arms' | 'leftArm' | 'rightArm', Partial<ArmPose>> &
    Record<'legs' | 'leftLeg' | 'rightLeg', Partial<LegPose>>
>;

/** A key inherits all that it does not name from the key before. */
export type Key = Pose & {
  at: number;
  /** Stays in this pose for so many seconds. */
  hold?: number;
  /** Steers only what it names on the way to the next key, and passes nothing on. */
  via?: true;
};

/** `rightForearm` draws that part of the arm again, so that it can wrap around another layer. */
export type Layer = 'rightArm' | 'rightLeg' | 'body' | 'head' | 'leftLeg' | 'leftArm' | 'rightForearm';
export type Mood = 'smile' | 'calm' | 'joy';

export type Animation = {
  /** [yaw, pitch]. At yaw 0 she faces right with her left side nearest; at 90 she faces the viewer. */
  camera: readonly [number, number];
  /** The pose at 0 s: a posture, then any changes to it. */
  start: readonly Pose[];
  keys: readonly Key[];
  /** Seconds until she is back at the start, or 'hold' to stay in the last key and breathe. */
  loop: number | 'hold';
  /** The keys fill half the loop, and the other half repeats them on her other side. */
  alternate?: true;
  /** The moment that stills show. */
  poster: number;
  /** Back to front, where the camera's usual order is wrong. */
  order?: readonly Layer[];
  /** Another order from this time on. Choose a moment at which the parts that swap are side by side. */
  reorder?: { at: number; order: readonly Layer[] };
  mood?: Mood;
  /** The part of her that a watch shows, for a standing move whose action is small. */
  watchCloseUp?: 'hipsUp' | 'kneesDown';
};

export type Animations = Partial<Record<FigureId, Animation>>;
