import { useCallback, useEffect, useState } from 'react';
import { LOOKUP_DEADLINE_MS, withDeadline } from '../libs/entitlement/deadline.js';
import { PRODUCTS } from '../libs/entitlement/index.js';
import { services } from './services.js';
import { canSell } from './usePro.js';

async function fetchProducts() {
  try {
    const offered = await withDeadline(services().billing.getProducts(), LOOKUP_DEADLINE_MS);
    return Object.values(PRODUCTS).flatMap((known) => offered.find(({ id }) => id === known) ?? []);
  } catch {
    return [];
  }
}

/** What the store sells. `status` is unavailable, loading, failed or ready. */
export default function useProducts() {
  const [products, setProducts] = useState(null);
  const load = useCallback(async () => {
    setProducts(null);
    setProducts(await fetchProducts());
  }, []);
  useEffect(() => {
    if (canSell()) load();
  }, [load]);

  if (!canSell()) return { status: 'unavailable', products: [] };
  if (!products) return { status: 'loading', products: [] };
  return { status: products.length > 0 ? 'ready' : 'failed', products, retry: load };
}
