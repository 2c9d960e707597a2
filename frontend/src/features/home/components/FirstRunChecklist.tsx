import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Spacing } from '@/constants/theme';
import type { Checklist } from '@/services/api/generated';

const STEPS = [
  {
    field: 'hasReport',
    href: '/analyse',
    icon: 'analyse',
    subtitle: 'Trend, levels and news for any ticker',
    title: 'Analyse a chart',
  },
  {
    field: 'hasPlan',
    href: '/plans/new',
    icon: 'plan',
    subtitle: 'Start from a template and make it yours',
    title: 'Write your plan',
  },
  {
    field: 'hasTrade',
    href: '/journal',
    icon: 'journal',
    subtitle: 'Connect a broker, import a file or type one',
    title: 'Add your trades',
  },
] as const;

type FirstRunChecklistProps = { checklist: Checklist };

export function FirstRunChecklist({ checklist }: FirstRunChecklistProps) {
  const doneCount = STEPS.filter(({ field }) => checklist[field]).length;

  return (
    <ListCard>
      <View style={styles.header}>
        <Row isSpread>
          <Text role="heading" variant="heading">
            Get started
          </Text>
          <Text color="muted" isNumeric variant="caption">
            {doneCount} of {STEPS.length} done
          </Text>
        </Row>
        <ProgressBar fraction={doneCount / STEPS.length} label="First steps done" />
      </View>
      {STEPS.map(({ field, href, icon, subtitle, title }) =>
        checklist[field] ? (
          <ListRow
            key={field}
            leading={<IconCircle name="check" tone="muted" />}
            title={title}
            titleColor="muted"
            value="Done"
          />
        ) : (
          <ListRow
            key={field}
            leading={<IconCircle name={icon} />}
            onPress={() => router.navigate(href)}
            subtitle={subtitle}
            title={title}
          />
        ),
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { gap: Spacing.sm, paddingVertical: Spacing.lg },
});
