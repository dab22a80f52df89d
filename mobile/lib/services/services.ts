import { createContext } from 'react';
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

/** The server's address, and the few things that only a phone can do. An entry point hands them in. */
export interface Services {
  apiUrl: string;
  tokenStore: TokenStore;
  screenReader: ScreenReader;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
