import { AppState } from 'react-native';

export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}

export function onResume(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
