import { test as base } from './devPage';

type Sound = { file: string; volume: number; musicVolume: number | null };

/** Notes each file that a media element really starts to play, with the volume of the music at that moment. */
function listen() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    if (this.loop) window.music = this;
    const file = /(voice\/\w+|music)\/\w+/.exec(this.src)?.[0];
    const report = () =>
      window.heard({ file, volume: this.volume, musicVolume: window.music?.volume ?? null });
    this.addEventListener('playing', report, { once: true });
    return play.call(this);
  };
}

export const test = base.extend<{ sounds: Sound[]; musicVolume: () => Promise<number | null> }>({
  sounds: [
    async ({ page }, provide) => {
      const sounds: Sound[] = [];
      await page.exposeFunction('heard', (sound: Sound) => sounds.push(sound));
      await page.addInitScript(listen);
      await provide(sounds);
    },
    { auto: true },
  ],
  /** Null while the music is not playing. */
  musicVolume: ({ phone }, provide) =>
    provide(() =>
      phone.frame
        .locator('body')
        .evaluate(() => (window.music?.paused === false ? window.music.volume : null)),
    ),
});

export const filesOf = (sounds: Sound[]) => sounds.map(({ file }) => file);
