import type { ProviderName } from '@keva/core';
import { createContext, type ComponentType, type RefObject } from 'react';
import type { View } from 'react-native';
import { useRequiredContext } from '@/lib/hooks/useRequiredContext';

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface ScreenReader {
  isOn(): boolean;
  /** Returns the function that unsubscribes. */
  subscribe(onChange: () => void): () => void;
}

export interface Transfer {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
}

/** The folder that clips are kept in. Every path is relative to it. */
export interface ClipFiles {
  /** Resolves to the file's size. A download that fails leaves no file. */
  download(url: string, path: string, transfer: Transfer): Promise<number>;
  writeText(path: string, text: string): Promise<void>;
  readText(path: string): Promise<string>;
  /** Does nothing if the file is not there. */
  remove(path: string): Promise<void>;
  list(): Promise<string[]>;
  uriOf(path: string): string;
  /** Null when the phone does not say. */
  freeBytes(): number | null;
}

export interface ShareSheet {
  shareImageOf(view: RefObject<View | null>): Promise<void>;
}

export interface SignInProvider {
  name: ProviderName;
  /** The provider's own, as its brand rules require. */
  Button: ComponentType<{ onPress: () => void }>;
  /** Resolves to null when the learner cancels. */
  identify(): Promise<{ identityToken: string; displayName?: string } | null>;
}

/** The server's address, and the few things that only a phone can do. An entry point hands them in. */
export interface Services {
  apiUrl: string;
  tokenStore: TokenStore;
  screenReader: ScreenReader;
  clipFiles: ClipFiles;
  shareSheet: ShareSheet;
  signInProviders: SignInProvider[];
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
