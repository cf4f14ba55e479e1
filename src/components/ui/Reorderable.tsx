import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { GestureRoot } from './GestureRoot';
import { Icon } from './Icon';

const GAP = 12;

interface Props<T> {
  items: T[];
  onMove(item: T, toIndex: number): void;
  /** Draws a row, with the drag handle wherever it fits. */
  children(item: T, index: number, handle: ReactElement): ReactNode;
}

/** Where a row dragged by `dy` lands: it passes each neighbour at that neighbour's middle. */
function landingIndex(heights: number[], from: number, dy: number): number {
  const step = Math.sign(dy);
  let index = from;
  let left = Math.abs(dy);
  for (
    let next = heights[index + step];
    step && next !== undefined && left > next / 2;
    next = heights[index + step]
  ) {
    left -= next + GAP;
    index += step;
  }
  return index;
}

/** Rows that can be dragged. The handle is for sighted use: callers also offer Move up and Move down. */
export function Reorderable<T extends { id: string }>({ items, onMove, children }: Props<T>): ReactElement {
  const [heights, setHeights] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<{ id: string; dy: number } | null>(null);

  const dragging = (item: T, index: number): ReturnType<typeof Gesture.Pan> =>
    Gesture.Pan()
      .runOnJS(true)
      // At once, or the page would take the gesture for a scroll.
      .minDistance(0)
      .onUpdate(({ translationY }) => setDrag({ id: item.id, dy: translationY }))
      .onEnd(({ translationY }, finished) => {
        const to = landingIndex(
          items.map(({ id }) => heights[id] ?? 0),
          index,
          translationY,
        );
        if (finished && to !== index) onMove(item, to);
      })
      .onFinalize(() => setDrag(null));

  return (
    <GestureRoot>
      <View style={{ gap: GAP }}>
        {items.map((item, index) => (
          <View
            key={item.id}
            onLayout={({ nativeEvent: { layout } }) =>
              setHeights((known) => ({ ...known, [item.id]: layout.height }))
            }
            style={drag?.id === item.id && { zIndex: 1, transform: [{ translateY: drag.dy }] }}
          >
            {children(
              item,
              index,
              <GestureDetector gesture={dragging(item, index)}>
                <View
                  aria-hidden
                  collapsable={false}
                  testID="drag-handle"
                  className="min-h-12 min-w-12 items-center justify-center"
                >
                  <Icon glyph={GripVertical} color="muted" />
                </View>
              </GestureDetector>,
            )}
          </View>
        ))}
      </View>
    </GestureRoot>
  );
}
