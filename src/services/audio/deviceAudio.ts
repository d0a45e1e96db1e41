import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import { voiceClip } from '@/assets/voice/clips';
import type { Language } from '@/domain/language';
import type { LineId } from '@/domain/lines';
import { createSignal } from '@/runtime/signal';

import type { AudioOutput, MusicTrack } from './audioOutput';
import { type Channel, createChannel } from './channel';
import { MUSIC } from './music';

/** Only `doNotMix` notices calls on both platforms. The call does not merge, so every field is given. */
async function claimAudio(): Promise<void> {
  await setAudioModeAsync({
    interruptionMode: 'doNotMix',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    allowsRecording: false,
    shouldRouteThroughEarpiece: false,
  });
  await setIsAudioActiveAsync(true);
}

/**
 * `onPulse` is called several times a second while the loop plays, also when the screen is locked.
 * `onOtherInterruption` reports the interruptions that expo-audio does not notice.
 */
export function createDeviceAudio(
  onPulse: () => void,
  onOtherInterruption: AudioOutput['onInterruption'],
): AudioOutput {
  const interruptions = createSignal();
  let channels: { music: Channel; voice: Channel } | null = null;
  let claim: Promise<unknown> | 'held' | null = null;
  let track: MusicTrack | null = null;
  let preparedClip: number | null = null;
  // Each grows with every order to its player, so that a start still waiting for the claim knows it was overtaken.
  const orders = { music: 0, voice: 0 };

  // Made at the first workout and not at launch.
  function open(): NonNullable<typeof channels> {
    channels ??= {
      music: createChannel({ onStatus: onPulse, onUnaskedStop: interruptions.emit }),
      voice: createChannel({}),
    };
    return channels;
  }

  function onceClaimed(channel: keyof typeof orders, start: () => void): void {
    const order = ++orders[channel];
    // Even a settled promise would put a count behind the screen's redraw.
    if (claim === 'held') return start();
    const claiming = claim ?? claimAudio().catch(() => (claim = null));
    claim = claiming;
    void claiming.then(() => {
      if (claim === claiming) claim = 'held';
      if (order === orders[channel]) start();
    });
  }

  function prepareLine(language: Language, line: LineId): void {
    const clip = voiceClip(language, line);
    if (clip !== preparedClip) open().voice.load(clip);
    preparedClip = clip;
  }

  function hush(): void {
    orders.voice += 1;
    channels?.voice.pause();
  }

  function pause(): void {
    hush();
    orders.music += 1;
    channels?.music.pause();
  }

  onOtherInterruption(interruptions.emit);
  return {
    playMusic(wanted, title) {
      const { music } = open();
      if (wanted !== track) music.load(MUSIC[wanted]);
      track = wanted;
      music.player.loop = true;
      onceClaimed('music', () => {
        // Android stops background audio after a few minutes unless it is on the lock screen.
        music.player.setActiveForLockScreen(true, { title, artist: 'Onemat' });
        music.play();
      });
    },
    setMusicVolume(volume) {
      open().music.player.volume = volume;
    },
    prepareLine,
    speak(language, line, onStart) {
      const { music, voice } = open();
      music.retry();
      prepareLine(language, line);
      preparedClip = null;
      voice.player.volume = 1;
      onceClaimed('voice', () => voice.play(onStart));
    },
    hush,
    pause,
    release() {
      pause();
      track = null;
      claim = null;
      channels?.music.player.clearLockScreenControls();
      setIsAudioActiveAsync(false).catch(() => undefined);
    },
    onInterruption: interruptions.on,
  };
}
