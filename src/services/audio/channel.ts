import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

type Events = {
  /** Several times a second while it plays. */
  onStatus?: () => void;
  onUnaskedStop?: () => void;
};

export type Channel = {
  player: AudioPlayer;
  load: (source: number) => void;
  play: (onStart?: () => void) => void;
  /** Tries again to start, if the system refused before. */
  retry: () => void;
  pause: () => void;
};

const STATUS_MS = 100;

/** An expo-audio player that sounds when it is told to and at no other time. */
export function createChannel({ onStatus, onUnaskedStop }: Events): Channel {
  const player = createAudioPlayer(null, { updateInterval: STATUS_MS, keepAudioSessionActive: true });
  let state: 'paused' | 'loading' | 'starting' | 'playing' = 'paused';
  let reportStart: (() => void) | undefined;

  function playIfLoaded(): void {
    if (state !== 'loading' || !player.isLoaded) return;
    state = 'starting';
    try {
      player.play();
    } catch {
      // iOS refuses during a call. The workout goes on, with its lines as banners.
      state = 'loading';
    }
  }

  function pause(): void {
    state = 'paused';
    player.volume = 0;
    player.pause();
  }

  // An event may be stale by the time it arrives, so the player itself is asked how it stands.
  player.addListener('playbackStatusUpdate', () => {
    if (state === 'loading') playIfLoaded();
    else if (state === 'starting' && player.playing) {
      state = 'playing';
      reportStart?.();
    } else if (state === 'playing' && player.paused && !player.isBuffering) {
      state = 'paused';
      onUnaskedStop?.();
    } else if (state === 'paused' && player.playing) {
      // The library restarts its players when an interruption ends.
      pause();
    }
    onStatus?.();
  });

  return {
    player,
    load(source) {
      pause();
      player.replace(source);
    },
    play(onStart) {
      state = 'loading';
      reportStart = onStart;
      playIfLoaded();
    },
    retry: playIfLoaded,
    pause,
  };
}
