import type { Delivered, Delivery, DeliveryQuery, Page, Route, Subscription } from '@dohani/domain';
import { deleting, reading, saving, serverData, writing } from '@/store/server-data';

export const {
  useRoutesQuery,
  useSaveRouteMutation,
  useDeleteRouteMutation,
  useSubscriptionsQuery,
  useSaveSubscriptionMutation,
  useDeleteSubscriptionMutation,
  useDeliveriesQuery,
  useRecordDeliveriesMutation,
} = serverData.injectEndpoints({
  endpoints: (build) => ({
    routes: build.query<Page<Route>, void>(reading(() => ({ url: '/routes' }))),
    saveRoute: build.mutation<Route, Route>(saving('/routes')),
    deleteRoute: build.mutation<unknown, string>(deleting('/routes')),
    subscriptions: build.query<Page<Subscription>, void>(
      reading(() => ({ url: '/subscriptions' })),
    ),
    saveSubscription: build.mutation<Subscription, Subscription>(saving('/subscriptions')),
    deleteSubscription: build.mutation<unknown, string>(deleting('/subscriptions')),
    deliveries: build.query<Page<Delivery>, DeliveryQuery>(
      reading((params) => ({ url: '/deliveries', params })),
    ),
    recordDeliveries: build.mutation<unknown, Delivered>(
      writing((data) => ({ method: 'POST', url: '/deliveries', data })),
    ),
  }),
});

export const useRouteOptions = () =>
  (useRoutesQuery().data?.items ?? []).map(({ id, name }) => ({ value: id, label: name }));
