import type { Track } from '@wellmet/contract/agenda';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choice } from '@/components/ui/choice-sheet';
import { radii, sizes } from '@/styles/tokens';

export function TrackDot({ color }: { color: string }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

export function trackChoice({ id, name, color }: Track): Choice {
  return { value: id, title: name, leading: <TrackDot color={color} /> };
}

const styles = StyleSheet.create({
  dot: { width: sizes.icon.sm, height: sizes.icon.sm, borderRadius: radii.pill },
});
