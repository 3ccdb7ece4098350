import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Menu, TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorRole } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADII } from '@/constants/layout';
import { useBackButton } from '@/hooks/useBackButton';
import { useColors } from '@/hooks/useColors';

import type { Action } from './Action';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface MenuAction extends Action {
  /** Set on each option of a radio group. */
  isChecked?: boolean;
}

interface MenuButtonProps {
  icon: IconName;
  label: string;
  color?: ColorRole;
  /** Called when the menu opens. A divider separates the sections. */
  getSections(): MenuAction[][];
}

export function MenuButton({ icon, label, color, getSections }: MenuButtonProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [sections, setSections] = useState<MenuAction[][] | null>(null);
  const closeMenu = () => setSections(null);
  // Paper's own Back handler closes the menu but does not consume the press.
  useBackButton(sections !== null, closeMenu);

  return (
    <View>
      <IconButton
        icon={icon}
        label={label}
        color={color}
        onPress={() => setSections(getSections().filter((section) => section.length > 0))}
      />
      {sections && (
        <View style={styles.anchorFrame}>
          {/* Edge to edge, window coordinates include both system bars, which Paper does not expect. */}
          <Menu
            visible
            statusBarHeight={0}
            anchor={<View style={styles.anchor} />}
            onDismiss={closeMenu}
            style={{ paddingBottom: insets.bottom }}
            contentStyle={[styles.menu, { backgroundColor: colors.floatingSurface }]}
          >
            {sections.map((section, sectionIndex) => (
              <Fragment key={sectionIndex}>
                {sectionIndex > 0 && (
                  <Divider bold style={[styles.divider, { backgroundColor: colors.surfaceDisabled }]} />
                )}
                {section.map((action, actionIndex) => (
                  <MenuRow key={actionIndex} action={action} onClose={closeMenu} />
                ))}
              </Fragment>
            ))}
          </Menu>
        </View>
      )}
    </View>
  );
}

function MenuRow({ action, onClose }: { action: MenuAction; onClose(): void }): ReactElement {
  const { icon, label, isChecked, isDisabled = false, onPress } = action;
  const checkedColor = isChecked ? 'primary' : undefined;
  const color = isDisabled ? 'onSurfaceDisabled' : checkedColor;

  function handlePress(): void {
    onClose();
    onPress();
  }

  return (
    <TouchableRipple
      role={isChecked === undefined ? 'menuitem' : 'radio'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.row}
    >
      <>
        <Icon name={icon} size={22} color={color} />
        <AppText variant="row" color={color} style={styles.label}>
          {label}
        </AppText>
        {isChecked && <Icon name="check" size={20} color="primary" />}
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  anchorFrame: { position: 'absolute', bottom: 0 },
  anchor: { width: MIN_TOUCH_TARGET, height: 1 },
  menu: { borderRadius: RADII.group },
  divider: { marginVertical: 4 },
  row: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: 216,
    maxWidth: 320,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
