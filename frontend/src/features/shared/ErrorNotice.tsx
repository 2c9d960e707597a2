import { Notice } from '@/components/ui/Notice';
import { getErrorMessage } from '@/services/api/errors';

type ErrorNoticeProps = { error: unknown };

/** Words the error of a mutation, if it has one. */
export function ErrorNotice({ error }: ErrorNoticeProps) {
  return error ? <Notice message={getErrorMessage(error)} tone="danger" /> : null;
}
