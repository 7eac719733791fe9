import type { TextStorage } from './stored-value';

// Both end with the tab, so a shared computer keeps neither the token nor the holder's data.
export const secretStorage: TextStorage = sessionStorage;
export const copyStorage: TextStorage = sessionStorage;
