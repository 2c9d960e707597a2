import { OptionSheet } from '@/components/ui/OptionSheet';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useGetSettingOptionsQuery } from '@/services/api/generated';
import { formatTimezone } from '@/utils/dates';

type TimezoneSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  onSelect: (timezone: string) => void;
  value: string;
};

export function TimezoneSheet(props: TimezoneSheetProps) {
  const { data } = useCachedQuery(useGetSettingOptionsQuery());
  const timezones = new Set([props.value, 'UTC', ...(data?.timezones ?? [])]);
  return (
    <OptionSheet
      options={[...timezones].map((timezone) => ({
        description: timezone.includes('/') ? timezone.split('/')[0] : undefined,
        label: formatTimezone(timezone),
        value: timezone,
      }))}
      title="Time zone"
      {...props}
    />
  );
}
