import { useEffect, useState } from 'react';
import type { Services } from '@/services/services';
import { openStore } from '@/store/open-store';
import type { AppStore } from '@/store/types';

interface Opening {
  store?: AppStore;
  hasFailed: boolean;
  retry: () => void;
}

export function useOpenedStore(services: Services): Opening {
  const [store, setStore] = useState<AppStore>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    const opening = openStore(services).catch(() => setHasFailed(true));
    void opening.then((opened) => setStore(opened?.store));
    return () => void opening.then((opened) => opened?.close());
  }, [services, hasFailed]);

  return { store, hasFailed, retry: () => setHasFailed(false) };
}
