import { landmarksOf } from './body/landmarks';
import { type Skeleton, solveSkeleton } from './body/skeleton';
import { solveTrunk } from './body/trunk';
import { cameraOf } from './drawing/camera';
import { type Framing, framingOf } from './drawing/framing';
import { type Scene, sceneOf } from './drawing/scene';
import { breathAt, breathing, eyesOpenAt, HAIR_LAG_SECONDS, hairSway } from './life';
import type { Animation, Layer } from './motion/animation';
import type { PoseValues } from './motion/poseValues';
import { loopedTime, type Timeline, timelineOf } from './motion/timeline';

/** An animation made ready to play. Its times are seconds since it started. */
export type Clip = {
  timeline: Timeline;
  poster: number;
  skeletonAt: (played: number) => Skeleton;
  sceneAt: (played: number) => Scene;
  /** Frames these moments, or by default the whole loop. */
  frame: (times?: number[]) => Framing;
};

// A move sets its own order: sorting by depth makes parts swap places as they pass.
const FROM_SIDE: Layer[] = ['rightArm', 'rightLeg', 'body', 'head', 'leftLeg', 'leftArm'];
const FROM_FRONT: Layer[] = ['body', 'rightLeg', 'leftLeg', 'head', 'rightArm', 'leftArm'];
const SIDE_ON_WITHIN = 55;

/** `small` is the simplified look for a watch. */
export function clipOf(animation: Animation, small = false): Clip {
  const timeline = timelineOf(animation);
  const view = { camera: cameraOf(animation.camera), small, grow: small ? 0.9 : 0 };
  const { mood = 'smile', poster, reorder } = animation;
  const sideOn = Math.max(...animation.camera, Math.abs(timeline.poseAt(poster).trunk.roll)) < SIDE_ON_WITHIN;
  const order = animation.order ?? (sideOn ? FROM_SIDE : FROM_FRONT);
  const orderAt = (played: number): readonly Layer[] =>
    reorder && loopedTime(timeline, played) >= reorder.at ? reorder.order : order;

  const poseAt = (played: number): PoseValues => {
    const pose = timeline.poseAt(loopedTime(timeline, played));
    return animation.loop === 'hold' ? breathing(pose, breathAt(played)) : pose;
  };
  const skeletonAt = (played: number): Skeleton => solveSkeleton(poseAt(played));
  const keysAndBetween = timeline.keyTimes.flatMap((time, index, all) => {
    const span = (all[index + 1] ?? timeline.end) - time;
    return [time, time + 0.35 * span, time + 0.5 * span, time + 0.65 * span];
  });

  return {
    timeline,
    poster,
    skeletonAt,
    frame: (times = keysAndBetween) =>
      framingOf(
        view.camera,
        times.flatMap((time) => landmarksOf(skeletonAt(time))),
        small,
      ),
    sceneAt: (played) => {
      const pose = poseAt(played);
      const skeleton = solveSkeleton(pose);
      const earlier = solveTrunk(poseAt(played - HAIR_LAG_SECONDS));
      const life = {
        mood,
        breath: breathAt(played),
        belly: pose.trunk.belly,
        eyesOpen: small || played === poster ? 1 : eyesOpenAt(played),
        sway: hairSway(skeleton.trunk.head, earlier.head),
      };
      return sceneOf(view, skeleton, life, orderAt(played), sideOn);
    },
  };
}
