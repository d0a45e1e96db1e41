import type { MusicTrack } from './audioOutput';

export const MUSIC: Record<MusicTrack, number> = {
  calm: require('@/assets/music/calm.m4a'),
  steady: require('@/assets/music/steady.m4a'),
  upbeat: require('@/assets/music/upbeat.m4a'),
};
