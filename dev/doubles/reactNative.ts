import { NativeEvents } from './nativeEvents';

type AppStatus = 'active' | 'background';

export class ReactNativeDouble {
  private readonly events = new NativeEvents<{ change: AppStatus }>();
  readonly openedUrls: string[] = [];

  readonly exports = {
    AppState: { currentState: 'active' as AppStatus, addEventListener: this.events.addListener },
    Linking: { openURL: async (url: string): Promise<void> => void this.openedUrls.push(url) },
    Platform: { Version: 34 },
  };

  get isInFront(): boolean {
    return this.exports.AppState.currentState === 'active';
  }

  become(status: AppStatus): void {
    this.exports.AppState.currentState = status;
    this.events.emit('change', status);
  }
}
