import type { NetworkContext } from '@afterglow/core/context/contract';
import { create } from 'zustand';

export interface Session {
  userId: string | null;
  householdId: string | null;
  context: NetworkContext | 'offline';
  signedIn: boolean;
}

export const useSession = create<Session>(() => ({
  userId: null,
  householdId: null,
  context: 'offline',
  signedIn: false,
}));
