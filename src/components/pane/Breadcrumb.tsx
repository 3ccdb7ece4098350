import { Fragment, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DropHighlight } from '@/components/drag/DropHighlight';
import { useViewDropZone } from '@/components/drag/useViewDropZone';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { type MenuAction, MenuButton } from '@/components/ui/MenuButton';
import { MIN_TOUCH_TARGET, RADII } from '@/constants/layout';
import { usePaneLocation } from '@/hooks/usePane';
import { useServices } from '@/hooks/useServices';
import { listPathsFromRoot } from '@/lib/files/paths';
import { formatLocationName } from '@/lib/text/locationText';
import type { DropTarget } from '@/stores/dragStore';
import type { PaneId } from '@/stores/PaneState';

import { countCollapsedSegments } from './countCollapsedSegments';

interface Segment extends DropTarget {
  label: string;
}

/** The path as buttons. The leading segments that do not fit `width` collapse into a menu. */
export function Breadcrumb({ paneId, width }: { paneId: PaneId; width: number }): ReactElement {
  const { panes, volumes } = useServices();
  const { fontScale } = useWindowDimensions();
  const { volumeId, path: currentPath } = usePaneLocation(paneId);
  const segments = listPathsFromRoot(currentPath).map((path) => ({
    paneId,
    volumeId,
    path,
    label: formatLocationName({ volumeId, path }, volumes.getLabel),
  }));
  const collapsedCount = countCollapsedSegments(
    segments.map(({ label }) => label),
    width,
    fontScale,
  );

  function createMenuAction(segment: Segment): MenuAction {
    return {
      label: segment.label,
      icon: 'folder-outline',
      onPress: () => panes.openDirectory(paneId, segment),
    };
  }

  return (
    <View style={styles.breadcrumb}>
      {collapsedCount > 0 && (
        <View style={styles.menuButton}>
          <MenuButton
            icon="dots-horizontal"
            color="onSurfaceVariant"
            label="Parent folders"
            getSections={() => [segments.slice(0, collapsedCount).map(createMenuAction)]}
          />
        </View>
      )}
      {segments.slice(collapsedCount).map((segment, index) => (
        <Fragment key={segment.path}>
          {collapsedCount + index > 0 && <Icon name="chevron-right" size={16} />}
          <SegmentButton segment={segment} isCurrent={segment.path === currentPath} />
        </Fragment>
      ))}
    </View>
  );
}

function SegmentButton({ segment, isCurrent }: { segment: Segment; isCurrent: boolean }): ReactElement {
  const { panes } = useServices();
  const { paneId, path, label } = segment;
  const viewRef = useViewDropZone(segment, { isFallback: false });

  return (
    <Pressable
      ref={viewRef}
      role="button"
      aria-label={isCurrent ? `Current folder: ${label}` : `Go to ${label}`}
      hitSlop={8}
      onPress={() => panes.openDirectory(paneId, segment)}
      style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
    >
      <DropHighlight paneId={paneId} path={path} borderRadius={RADII.field} />
      <AppText variant={isCurrent ? 'label' : 'secondary'} numberOfLines={1} ellipsizeMode="middle">
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  breadcrumb: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  menuButton: { marginLeft: -6, marginRight: -10 },
  segment: { flexShrink: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 4 },
  pressed: { opacity: 0.6 },
});
