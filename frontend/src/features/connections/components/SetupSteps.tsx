import * as Clipboard from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { getTint, Radii, Spacing } from '@/constants/theme';
import type { VenueGuide } from '@/services/api/generated';

type SetupStepsProps = { guide: VenueGuide; serverAddresses: string[] };

export function SetupSteps({ guide, serverAddresses }: SetupStepsProps) {
  const addresses = serverAddresses.join(', ');

  async function copyAddresses() {
    await Clipboard.setStringAsync(addresses);
    showToast({ icon: 'copy', title: 'IP address copied' });
  }

  return (
    <Card leadTone="accent">
      <Text role="heading" variant="heading">
        Make a read-only key
      </Text>
      {guide.steps.map((step, index) => (
        <View accessible key={step} style={styles.step}>
          <View style={styles.number}>
            <Text color="accent" isNumeric variant="captionStrong">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.instruction}>{step}</Text>
        </View>
      ))}
      {addresses ? (
        <Notice
          action={{ label: 'Copy', onPress: () => void copyAddresses() }}
          icon="globe"
          message={`To tie the key to Evenkeel, allow only ${addresses}`}
          tone="muted"
        />
      ) : null}
      <Button
        icon="externalLink"
        label={`Open ${guide.name}`}
        onPress={() => void openBrowserAsync(guide.keyPageUrl)}
        variant="secondary"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  instruction: { flex: 1, paddingTop: 2 },
  number: {
    alignItems: 'center',
    backgroundColor: getTint('accent'),
    borderRadius: Radii.pill,
    justifyContent: 'center',
    minHeight: 24,
    minWidth: 24,
  },
  step: { alignItems: 'flex-start', flexDirection: 'row', gap: Spacing.md },
});
