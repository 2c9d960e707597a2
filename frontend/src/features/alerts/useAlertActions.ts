import { showToast } from '@/components/ui/Toasts';
import { useRequestNotificationPermissionMutation } from '@/features/alerts/alertsApi';
import { getErrorMessage } from '@/services/api/errors';
import {
  api,
  useDeleteAlertMutation,
  useUpdateAlertMutation,
  useUpdateInboxSettingsMutation,
  type AlertOverview,
  type AlertSummary,
} from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';

type AlertChanges = { active?: boolean; localTime?: string };

/** Each change shows at once, and is undone with a message if the server refuses it. */
export function useAlertActions() {
  const dispatch = useAppDispatch();
  const [sendUpdate] = useUpdateAlertMutation();
  const [sendDeletion] = useDeleteAlertMutation();
  const [sendSettings] = useUpdateInboxSettingsMutation();
  const [requestPermission] = useRequestNotificationPermissionMutation();

  async function saveChange(request: Promise<{ error?: unknown }>, edit: (draft: AlertOverview) => void) {
    const patch = dispatch(api.util.updateQueryData('getAlerts', undefined, edit));
    const { error } = await request;
    if (!error) return;
    patch.undo();
    showToast({ icon: 'warning', message: getErrorMessage(error), title: 'Not saved', tone: 'danger' });
  }

  return {
    deleteAlert: ({ id }: AlertSummary) =>
      saveChange(sendDeletion({ alertId: id }), (draft) => {
        draft.items = draft.items.filter((item) => item.id !== id);
      }),
    setEmailEnabled: (isEmailEnabled: boolean) =>
      saveChange(sendSettings({ inboxSettings: { isEmailEnabled } }), (draft) => {
        draft.isEmailEnabled = isEmailEnabled;
      }),
    updateAlert({ id, localTime }: AlertSummary, changes: AlertChanges) {
      if (localTime && changes.active !== false) void requestPermission();
      return saveChange(sendUpdate({ alertId: id, alertUpdate: changes }), (draft) => {
        draft.items = draft.items.map((item) => (item.id === id ? { ...item, ...changes } : item));
      });
    },
  };
}
