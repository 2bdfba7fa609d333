import type { ColorScheme } from '../../src/types/settings';

export class FakeAppearance {
  private scheme: ColorScheme = 'light';
  private listeners = new Set<() => void>();

  getColorScheme = () => this.scheme;

  setThemeMode = jest.fn();

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  setSystemScheme(scheme: ColorScheme) {
    this.scheme = scheme;
    this.listeners.forEach(listener => listener());
  }
}
