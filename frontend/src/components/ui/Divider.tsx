import { StyleSheet, View } from 'react-native';

import { Colors } from '@/constants/theme';

export function Divider() {
  return <View style={styles.line} />;
}

const styles = StyleSheet.create({
  line: { backgroundColor: Colors.border, height: 1 },
});
