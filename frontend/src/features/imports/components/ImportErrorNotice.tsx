import { Notice } from '@/components/ui/Notice';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { getErrorMessage, isApiError } from '@/services/api/errors';
import { openPaywall } from '@/utils/navigation';

type ImportErrorNoticeProps = { error: unknown };

export function ImportErrorNotice({ error }: ImportErrorNoticeProps) {
  // The server words a rejected file itself, since it names the broker and the export to get.
  if (isApiError(error) && error.code === 'fileRejected')
    return <Notice message={error.message} tone="danger" />;
  if (isApiError(error) && error.status === 402) {
    const action = { label: 'See Pro', onPress: () => openPaywall('connections') };
    return <Notice action={action} icon="lock" message={getErrorMessage(error)} />;
  }
  return <ErrorNotice error={error} />;
}
