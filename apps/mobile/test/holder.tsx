import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { storedToken } from '@/core/auth/session-store';

export async function settle(ms = 100): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

export async function launch(): Promise<void> {
  render(<App />);
  await settle();
}

export async function launchSignedIn(): Promise<void> {
  await storedToken.write('token');
  await launch();
}

/** The last match is the one on top: a dialog's button, or the dock's. */
export async function tap(name: string | RegExp): Promise<void> {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
  await settle();
}

export async function fill(values: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await settle();
  }
}
