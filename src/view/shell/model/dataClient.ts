import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

// iOS is also "inactive" under the Control Centre, and coming back from that is no return.
focusManager.setEventListener((setFocused) => {
  setFocused(true);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') setFocused(state === 'active');
  });
  return () => subscription.remove();
});

/** Stored data changes only through the app, so a query is read once and then kept current. */
export const newDataClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: Infinity,
        gcTime: Infinity,
        networkMode: 'always',
        retry: false,
        structuralSharing: false,
      },
    },
  });
