import { Skeleton } from '@/components/ui/Skeleton';
import { QueryView } from '@/features/shared/QueryView';
import type { QueryState } from '@/hooks/useCachedQuery';
import type { RuleCatalog } from '@/services/api/generated';

import type { Rule } from '../rules';
import { ConditionFields } from './ConditionFields';
import { ParameterFields } from './ParameterFields';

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
