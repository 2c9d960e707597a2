import { SelectField } from '@/components/ui/SelectField';
import { describeRuleCount } from '@/features/plans/rules';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { type Side, useListPlansQuery } from '@/services/api/generated';

type SetupPickerProps = {
  /** Leaves out the plans for the other direction. */
  direction?: Side;
  onChange: (planId: string | null) => void;
  value: string | null;
};

/** Picks the plan that a trade follows. */
export function SetupPicker({ direction, onChange, value }: SetupPickerProps) {
  const { data, error } = useCachedQuery(useListPlansQuery());
  const plans = data?.items ?? [];
  const defaultPlan = plans.find((plan) => plan.isDefault);
  const options = [
    ...plans
      .filter((plan) => plan.id === value || direction === undefined || plan.direction === direction)
      .map((plan) => ({ description: describeRuleCount(plan.rules), label: plan.name, value: plan.id })),
    {
      description: defaultPlan && 'Checked against the limits of your default plan',
      label: 'No setup',
      value: null,
    },
  ];
  const pendingText = error ? 'Plans didn’t load' : 'Loading…';

  return (
    <SelectField<string | null>
      hint={data?.items.length === 0 ? 'Create a plan in the Plan tab to have trades checked.' : undefined}
      label="Setup"
      onChange={onChange}
      options={options}
      placeholder={data ? 'A deleted plan' : pendingText}
      value={value}
    />
  );
}
