import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonCard } from '@/components/ui/SkeletonCard';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ConditionSummary } from '@/features/plans/components/ConditionSummary';
import { TEMPLATE_ICONS } from '@/features/plans/rules';
import { QueryView } from '@/features/shared/QueryView';
import { SIDE_OPTIONS } from '@/features/shared/sideOptions';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { type CatalogTemplate, type Side, useGetRuleCatalogQuery } from '@/services/api/generated';

type TemplatePickerProps = { onSelect: (template: CatalogTemplate) => void };

export function TemplatePicker({ onSelect }: TemplatePickerProps) {
  const catalog = useCachedQuery(useGetRuleCatalogQuery());
  const [direction, setDirection] = useState<Side>('long');
  return (
    <>
      <SegmentedControl label="Direction" onChange={setDirection} options={SIDE_OPTIONS} value={direction} />
      <QueryView
        query={catalog}
        skeleton={[0, 1, 2].map((key) => (
          <SkeletonCard height={160} key={key} />
        ))}
      >
        {({ templates }) =>
          templates
            .filter((template) => template.direction === direction)
            .map((template) => (
              <Touchable key={template.template} onPress={() => onSelect(template)}>
                <Card>
                  <Row gap="md">
                    <IconCircle name={TEMPLATE_ICONS[template.template]} size={40} />
                    <View style={styles.texts}>
                      <Text variant="heading">{template.name}</Text>
                      <Text color="muted" variant="caption">
                        {template.description}
                      </Text>
                    </View>
                    <Icon color="muted" name="chevronRight" size={18} />
                  </Row>
                  <ConditionSummary rules={template.rules} />
                </Card>
              </Touchable>
            ))
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 1 },
});
