// The parts of React Native that the adapters use.
import { lasting, untilKilled } from './state';

type Status = 'active' | 'inactive' | 'background';
type Listener = (status: Status) => void;

const app = untilKilled('appState', () => ({
  change: new Set<Listener>(),
  focus: new Set<Listener>(),
}));

export const system = lasting('system', () => ({
  os: 'android' as 'android' | 'ios',
  appState: 'active' as Status,
  /** "app" for the app's own page, or the Android intent. */
  settingsOpened: [] as string[],
  /** How many screens are keeping the display on. */
  wakeLocks: 0,
  moveApp(to: Status): void {
    this.appState = to;
    [...app.change].forEach((listener) => listener(to));
  },
  closeQuickSettings(): void {
    [...app.focus].forEach((listener) => listener(this.appState));
  },
}));

export const Platform = {
  get OS(): string {
    return system.os;
  },
};

export const AppState = {
  get currentState(): Status {
    return system.appState;
  },
  addEventListener(event: 'change' | 'focus', listener: Listener): { remove(): void } {
    app[event].add(listener);
    return { remove: () => void app[event].delete(listener) };
  },
};

export const Linking = {
  openSettings: async (): Promise<void> => void system.settingsOpened.push('app'),
  sendIntent: async (action: string): Promise<void> => void system.settingsOpened.push(action),
};
