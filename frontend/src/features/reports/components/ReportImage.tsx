import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Colors, Radii } from '@/constants/theme';
import { useServices } from '@/services/services';
import { useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/session';

type ReportImageProps = { contentFit: 'contain' | 'cover'; height: number; reportId: string };

/** The chart that the user sent. It is never cached on disk, so signing out leaves no copy. */
export function ReportImage({ contentFit, height, reportId }: ReportImageProps) {
  const { apiUrl } = useServices();
  const token = useAppSelector(selectToken);
  return (
    <View style={[styles.frame, { height }]}>
      <Icon color="muted" name="photo" size={28} />
      <Image
        accessibilityLabel="The chart you sent"
        cachePolicy="memory"
        contentFit={contentFit}
        recyclingKey={reportId}
        source={{ headers: { Authorization: `Bearer ${token}` }, uri: `${apiUrl}/reports/${reportId}/image` }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    backgroundColor: Colors.card,
    borderRadius: Radii.tile,
    justifyContent: 'center',
    minWidth: 220,
    overflow: 'hidden',
  },
});
