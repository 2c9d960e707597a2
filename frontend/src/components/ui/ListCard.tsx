import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import type { Tone } from '@/constants/theme';

type ListCardProps = { children: ReactNode; leadTone?: Tone };

/** A short list of rows with dividers. A long list uses FlashList with `ListCardItem`. */
export function ListCard({ children, leadTone }: ListCardProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card leadTone={leadTone} style={[styles.card, leadTone && styles.lead]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  lead: { paddingBottom: 2, paddingTop: 6 },
});
