import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Colors, Spacing, TOUCH_TARGET } from '@/constants/theme';
import { AssetRow } from '@/features/market/components/AssetRow';
import type { AssetSummary } from '@/services/api/generated';
import { playSelectionHaptic } from '@/utils/haptics';

// Fits a row's two lines at the largest text size.
const ROW_HEIGHT = 66;
const SETTLE = { duration: 160 };
const MOVE_ACTIONS = [
  { label: 'Move up', name: 'moveUp' },
  { label: 'Move down', name: 'moveDown' },
];

type SortableAssetListProps = {
  assets: readonly AssetSummary[];
  isDisabled: boolean;
  /** Resolves to whether the order was saved. If it was not, the rows return. */
  onReorder: (symbols: string[]) => Promise<boolean>;
  renderAction: (asset: AssetSummary) => ReactNode;
};

/** Rows that a handle drags into a new order. A screen reader moves them with actions. */
export function SortableAssetList({ assets, isDisabled, onReorder, renderAction }: SortableAssetListProps) {
  const savedOrder = assets.map(({ symbol }) => symbol).join();
  const order = useSharedValue(savedOrder.split(','));

  useEffect(() => order.set(savedOrder.split(',')), [order, savedOrder]);

  async function saveOrder(symbols: string[]) {
    if (symbols.join() !== savedOrder && !(await onReorder(symbols))) order.set(savedOrder.split(','));
  }

  return (
    <Card style={styles.card}>
      <View style={{ height: assets.length * ROW_HEIGHT - 1 }}>
        {assets.map((asset, index) => (
          <SortableRow
            action={renderAction(asset)}
            asset={asset}
            isDisabled={isDisabled}
            key={asset.symbol}
            onDrop={saveOrder}
            order={order}
            savedIndex={index}
          />
        ))}
      </View>
    </Card>
  );
}

function moveSymbol(symbols: string[], symbol: string, index: number): string[] {
  'worklet';
  const others = symbols.filter((other) => other !== symbol);
  others.splice(Math.max(0, index), 0, symbol);
  return others;
}

type SortableRowProps = {
  action: ReactNode;
  asset: AssetSummary;
  isDisabled: boolean;
  onDrop: (symbols: string[]) => void;
  order: SharedValue<string[]>;
  savedIndex: number;
};

function SortableRow({ action, asset, isDisabled, onDrop, order, savedIndex }: SortableRowProps) {
  const { displaySymbol, symbol } = asset;
  const startY = useSharedValue(0);
  const dragY = useSharedValue<number | null>(null);

  const drag = Gesture.Pan()
    .enabled(!isDisabled)
    .minDistance(1)
    .onStart(() => startY.set(order.get().indexOf(symbol) * ROW_HEIGHT))
    .onUpdate(({ translationY }) => {
      const y = clamp(startY.get() + translationY, 0, (order.get().length - 1) * ROW_HEIGHT);
      const index = Math.round(y / ROW_HEIGHT);
      dragY.set(y);
      if (order.get()[index] === symbol) return;
      order.set(moveSymbol(order.get(), symbol, index));
      scheduleOnRN(playSelectionHaptic);
    })
    .onEnd(() => {
      dragY.set(null);
      scheduleOnRN(onDrop, order.get());
    });

  const position = useAnimatedStyle(() => {
    const y = dragY.get();
    const index = order.get().indexOf(symbol);
    return {
      backgroundColor: y === null ? Colors.card : Colors.elevated,
      transform: [{ translateY: y ?? withTiming((index < 0 ? savedIndex : index) * ROW_HEIGHT, SETTLE) }],
      zIndex: y === null ? 0 : 1,
    };
  });

  const handle = (
    <GestureDetector gesture={drag}>
      <View
        accessibilityActions={isDisabled ? [] : MOVE_ACTIONS}
        accessible
        aria-disabled={isDisabled}
        aria-label={`Reorder ${displaySymbol}`}
        onAccessibilityAction={({ nativeEvent }) =>
          onDrop(moveSymbol(order.get(), symbol, savedIndex + (nativeEvent.actionName === 'moveUp' ? -1 : 1)))
        }
        style={styles.handle}
      >
        <Icon color="muted" name="reorder" size={22} />
      </View>
    </GestureDetector>
  );

  return (
    <Animated.View style={[styles.row, position]}>
      <AssetRow
        action={
          <>
            {action}
            {handle}
          </>
        }
        asset={asset}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  handle: { alignItems: 'center', height: TOUCH_TARGET, justifyContent: 'center', width: TOUCH_TARGET },
  row: {
    borderBottomColor: Colors.border,
    borderBottomWidth: 1,
    height: ROW_HEIGHT,
    justifyContent: 'center',
    left: 0,
    paddingHorizontal: Spacing.lg,
    position: 'absolute',
    right: 0,
  },
});
