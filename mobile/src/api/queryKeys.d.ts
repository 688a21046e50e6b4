import '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /**
     * Every key says whom its data belongs to, so that none crosses accounts.
     * - `public`: the same for everyone.
     * - `viewer`: depends on home, away and sign-in; fetched again when those change.
     * - `household`: private; dropped when the household or the account changes.
     */
    queryKey: readonly ['public' | 'viewer' | 'household', ...unknown[]];
  }
}
