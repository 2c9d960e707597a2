import { SelectField } from '@/components/ui/SelectField';
import { useAccount } from '@/hooks/useAccount';
import { formatTimezone } from '@/utils/dates';

type TimezoneFieldProps = { label: string; onChange: (timezone: string) => void; value: string };

export function TimezoneField({ label, onChange, value }: TimezoneFieldProps) {
  const timezones = [...new Set([value, useAccount().timezone])];
  const options = timezones.map((timezone) => ({ label: formatTimezone(timezone), value: timezone }));
  return <SelectField label={label} onChange={onChange} options={options} value={value} />;
}
