import type { AudioPlayer, AudioPlayerOptions } from 'expo-audio';

import type { Timer } from '@/runtime/ports';
import { createSignal } from '@/runtime/signal';
import { createAlarm } from '@/runtime/timing';

const LOAD_MS = 30;

type Player = Pick<
  AudioPlayer,
  | 'volume'
  | 'loop'
  | 'playing'
  | 'paused'
  | 'isLoaded'
  | 'isBuffering'
  | 'play'
  | 'pause'
  | 'setActiveForLockScreen'
  | 'clearLockScreenControls'
> & {
  source: string;
  replace: (source: string) => void;
  addListener: (event: string, listener: () => void) => void;
};

export type ExpoAudioDouble = {
  createAudioPlayer: (source: null, options: AudioPlayerOptions) => Player;
  players: Player[];
  started: { source: string; atMs: number }[];
  finished: string[];
  /** Sources that never load. */
  isBroken: (source: string) => boolean;
  beginCall: () => void;
  endCall: () => void;
  unplugEarbuds: () => void;
};

/** expo-audio's players as its iOS source has them, with names for sources. */
export function createExpoAudioDouble(time: Timer, lengthMsOf: (source: string) => number): ExpoAudioDouble {
  let interrupted: Player[] | null = null;

  function createAudioPlayer(_: null, { updateInterval = 500 }: AudioPlayerOptions): Player {
    const statuses = createSignal();
    const setStatus = createAlarm(time, () => {
      if (player.playing) setStatus(time.now() + updateInterval);
      statuses.emit();
    });
    const setLoaded = createAlarm(time, () => {
      player.isLoaded = true;
      statuses.emit();
    });
    const setEnd = createAlarm(time, () => {
      double.finished.push(player.source);
      setPlaying(false);
    });

    function setPlaying(playing: boolean): void {
      if (playing === player.playing) return;
      Object.assign(player, { playing, paused: !playing });
      if (playing) double.started.push({ source: player.source, atMs: time.now() });
      setEnd(playing && !player.loop ? time.now() + lengthMsOf(player.source) : null);
      setStatus(time.now());
    }

    const player: Player = {
      source: '',
      volume: 1,
      loop: false,
      playing: false,
      paused: true,
      isLoaded: false,
      isBuffering: false,
      addListener: (_event, listener) => statuses.on(listener),
      replace(source) {
        Object.assign(player, { source, isLoaded: false });
        setLoaded(double.isBroken(source) ? null : time.now() + LOAD_MS);
      },
      play() {
        if (interrupted) throw new Error('The audio session cannot be activated');
        setPlaying(true);
      },
      pause: () => setPlaying(false),
      setActiveForLockScreen: () => undefined,
      clearLockScreenControls: () => undefined,
    };
    double.players.push(player);
    return player;
  }

  const pauseAll = (): void => double.players.forEach((player) => player.pause());
  const double: ExpoAudioDouble = {
    createAudioPlayer,
    players: [],
    started: [],
    finished: [],
    isBroken: () => false,
    beginCall() {
      interrupted = double.players.filter((player) => player.playing);
      pauseAll();
    },
    endCall() {
      const toResume = interrupted ?? [];
      interrupted = null;
      toResume.forEach((player) => player.play());
    },
    unplugEarbuds: pauseAll,
  };
  return double;
}
