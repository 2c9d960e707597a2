import { api, type ListReportsApiResponse, type ReportDetail } from '@/services/api/generated';
import type { PickedFile } from '@/services/filePicker';

const UPLOAD_TIMEOUT_MS = 60_000;

type ReportRequest = { image?: PickedFile; question: string; symbol?: string };

export const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    createReport: build.mutation<ReportDetail, ReportRequest>({
      invalidatesTags: ['reports', 'account'],
      query({ image, question, symbol = '' }) {
        const body = new FormData();
        body.append('question', question);
        body.append('symbol', symbol);
        if (image) body.append('image', image.uploadPart);
        return { body, method: 'POST', timeoutMs: image && UPLOAD_TIMEOUT_MS, url: '/reports' };
      },
    }),
    listReportPages: build.infiniteQuery<ListReportsApiResponse, void, string | null>({
      infiniteQueryOptions: { getNextPageParam: (page) => page.nextCursor, initialPageParam: null },
      providesTags: ['reports'],
      query: ({ pageParam }) => ({ params: { cursor: pageParam }, url: '/reports' }),
    }),
  }),
});
