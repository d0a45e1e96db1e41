import { useEffect, useState } from 'react';

import type { Product } from '@/services/billing/billing';
import { loadProducts } from '@/store/access';
import { usePhoneDispatch } from '@/store/hooks';

type Products = Product[] | 'loading' | 'failed';

export function useProducts(): { products: Products; retry: () => void } {
  const dispatch = usePhoneDispatch();
  const [products, setProducts] = useState<Products>('loading');
  const isLoading = products === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    dispatch(loadProducts()).then(
      (loaded) => setProducts(loaded.length > 0 ? loaded : 'failed'),
      () => setProducts('failed'),
    );
  }, [dispatch, isLoading]);

  return { products, retry: () => setProducts('loading') };
}
