import { api, type InboxItem } from '@/services/api/generated';
import type { NotificationPermission } from '@/services/notifications';
import type { Services } from '@/services/services';

type InboxPage = { items: InboxItem[]; nextCursor: string | null };

export const {
  useGetNotificationPermissionQuery,
  useListInboxPagesInfiniteQuery,
  useRequestNotificationPermissionMutation,
} = api.enhanceEndpoints({ addTagTypes: ['notificationPermission'] }).injectEndpoints({
  endpoints: (build) => ({
    // As a query it is shared between components, and read again on return from the phone's settings.
    getNotificationPermission: build.query<NotificationPermission, void>({
      providesTags: ['notificationPermission'],
      queryFn: async (_argument, { extra }) => ({
        data: await (extra as Services).notifications.getPermission(),
      }),
    }),
    listInboxPages: build.infiniteQuery<InboxPage, void, string | null>({
      infiniteQueryOptions: { getNextPageParam: (page) => page.nextCursor, initialPageParam: null },
      providesTags: ['inbox'],
      query: ({ pageParam }) => ({ params: { cursor: pageParam }, url: '/inbox' }),
    }),
    requestNotificationPermission: build.mutation<null, void>({
      invalidatesTags: ['notificationPermission'],
      async queryFn(_argument, { extra }) {
        await (extra as Services).notifications.requestPermission();
        return { data: null };
      },
    }),
  }),
});
