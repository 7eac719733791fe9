import { z } from 'zod';
import { create } from 'zustand';
import { secretStorage } from '../storage/sign-in-storage';
import { storedValue } from '../storage/stored-value';

export const EXPIRED_WORDS = 'Your sign-in has expired. Sign in again.';

interface SessionState {
  token: string | null;
  /** Why the last sign-in ended, for the Sign in screen to say. */
  farewell: string | null;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, farewell: null }));

export const storedToken = storedValue(secretStorage, 'token', z.string());

export function currentToken(): string | null {
  return useSessionStore.getState().token;
}

export function beginSession(token: string): void {
  useSessionStore.setState({ token, farewell: null });
}

export function endSession(farewell: string | null): void {
  useSessionStore.setState({ token: null, farewell });
  void storedToken.clear();
}

/** Whatever holds a holder's data registers here to drop it. */
export function onSessionEnd(forget: () => void): void {
  useSessionStore.subscribe((now, before) => {
    if (before.token !== null && now.token === null) forget();
  });
}

/** The server refused this token. A late refusal of an earlier one must not end a newer sign-in. */
export function rejectToken(token: string | null): void {
  if (token !== null && token === currentToken()) endSession(EXPIRED_WORDS);
}
