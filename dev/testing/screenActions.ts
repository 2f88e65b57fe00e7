import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Long enough for query notifications and navigation, and too short to change the minute. */
const SETTLE_MS = 50;

/** Advances the fake timers and flushes the promises and renders that follow. */
export async function advanceTime(durationMs = SETTLE_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, such as a change to a stand-in, and waits until the app has reacted. */
export async function runAction(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
  });
  await advanceTime();
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = screen.getByRole(role, { name });
  await runAction(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  const input = screen.getByLabelText(label);
  await runAction(() => fireEvent.changeText(input, text));
}
