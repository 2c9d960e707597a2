import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Colors } from '@/constants/theme';
import type { ImportDetail, ImportStage } from '@/services/api/generated';
import { formatCount } from '@/utils/numbers';

type ImportProgressProps = { detail: ImportDetail };

export function ImportProgress({ detail }: ImportProgressProps) {
  const steps: { label: string; stage: ImportStage }[] = [
    { label: 'Starting', stage: 'queued' },
    { label: `Reading ${formatCount(detail.rowCount, 'row')}`, stage: 'reading' },
    { label: 'Saving trades and checking your rules', stage: 'saving' },
  ];
  const currentIndex = steps.findIndex(({ stage }) => stage === detail.stage);
  return (
    <Screen subtitle={detail.fileName} title="Importing">
      <Card leadTone="accent">
        <Text variant="heading">{detail.formatName}</Text>
        <ProgressBar fraction={(currentIndex + 0.5) / steps.length} label="Import progress" />
        {steps.map(({ label, stage }, index) => (
          <ListRow
            key={stage}
            leading={
              index === currentIndex ? (
                <ActivityIndicator color={Colors.accent} />
              ) : (
                <Icon
                  color={index < currentIndex ? 'success' : 'muted'}
                  name={index < currentIndex ? 'checkCircle' : 'circle'}
                />
              )
            }
            title={label}
            titleColor={index > currentIndex ? 'muted' : 'text'}
          />
        ))}
      </Card>
      <Text align="center" color="muted" variant="caption">
        You can leave this screen. The import carries on.
      </Text>
    </Screen>
  );
}
