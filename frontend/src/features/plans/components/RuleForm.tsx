import { Skeleton } from '@/components/ui/Skeleton';
import { ConditionFields } from '@/features/plans/components/ConditionFields';
import { ParameterFields } from '@/features/plans/components/ParameterFields';
import type { Rule } from '@/features/plans/rules';
import { QueryView } from '@/features/shared/QueryView';
import type { QueryState } from '@/hooks/useCachedQuery';
import type { RuleCatalog } from '@/services/api/generated';

type RuleFormProps = {
  catalog: QueryState<RuleCatalog>;
  /** Receives the edited rule, or null while the form is invalid. */
  onEdit: (rule: Rule | null) => void;
  rule: Rule;
};

export function RuleForm({ catalog, onEdit, rule }: RuleFormProps) {
  return (
    <QueryView isCompact query={catalog} skeleton={<Skeleton height={48} />}>
      {(data) =>
        rule.topic === 'entry' ? (
          <ConditionFields
            catalog={data}
            condition={rule.params}
            onEdit={(params) => onEdit(params && { ...rule, isEdited: true, params })}
          />
        ) : (
          <ParameterFields
            maxPercent={data.maxPercent}
            onEdit={(params) => onEdit(params && { ...rule, isEdited: true, params })}
            parameters={data.rules.find(({ key }) => key === rule.key)?.parameters ?? []}
            params={rule.params}
          />
        )
      }
    </QueryView>
  );
}
