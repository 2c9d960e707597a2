import { api, type Product } from '@/services/api/generated';
import type { PricedProduct } from '@/services/billing';
import type { Services } from '@/services/services';

const billingApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPricedProducts: build.query<PricedProduct[], Product[]>({
      async queryFn(products, { extra }) {
        try {
          return { data: await (extra as Services).billing.getProducts(products) };
        } catch (error) {
          return { error: { code: 'billingUnavailable', fields: {}, message: String(error), status: null } };
        }
      },
    }),
  }),
});

export const { useListPricedProductsQuery } = billingApi;
