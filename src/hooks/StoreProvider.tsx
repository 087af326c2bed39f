import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Store } from '../store';

interface StoreProviderProps {
  store: Store;
  children: ReactNode;
}

/** Soon after its screen has gone, a query stops being kept up to date. */
const KEEP_UNUSED_MILLIS = 500;

const StoreContext = createContext<Store | null>(null);

/** The data is on the phone, so no query waits for a network or goes stale. */
const createClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: KEEP_UNUSED_MILLIS },
      mutations: { networkMode: 'always', gcTime: KEEP_UNUSED_MILLIS },
    },
  });

const lastRead = new WeakMap<object, unknown>();

/** The cache keeps the parts of a result that are equal, so only what changed is drawn again. */
function refreshQueries(client: QueryClient) {
  if (AppState.currentState === 'background') return;
  for (const query of client.getQueryCache().getAll()) {
    const data = (query.options.queryFn as () => unknown)();
    if (data !== lastRead.get(query)) client.setQueryData(query.queryKey, data);
    lastRead.set(query, data);
  }
}

const StoreProvider = ({ store, children }: StoreProviderProps) => {
  const client = useMemo(createClient, []);

  useEffect(() => {
    const refresh = () => refreshQueries(client);
    const unsubscribe = store.subscribe(refresh);
    const appState = AppState.addEventListener('change', refresh);
    refresh();
    return () => {
      unsubscribe();
      appState.remove();
    };
  }, [store, client]);

  return (
    <StoreContext value={store}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </StoreContext>
  );
};

export function useStore(): Store {
  const store = useContext(StoreContext);
  if (!store) throw new Error('This hook needs a StoreProvider above it.');
  return store;
}

export default StoreProvider;
