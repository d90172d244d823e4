import type { Icon } from 'phosphor-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  colors,
  floatingShadow,
  iconSizes,
  radii,
  sizes,
  toneColors,
  type Tone,
} from '../../constants/theme';
import { Touchable } from './Touchable';

const FLOATING_SIZE = 48;

interface IconButtonProps {
  icon: Icon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** `floating` sits on a map or a photo. */
  variant?: 'plain' | 'filled' | 'floating';
  tone?: Tone;
  /** Makes the button a switch, whose icon is filled and green when true. */
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  variant = 'plain',
  tone = 'default',
  isSelected,
  isDisabled,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <ButtonIcon
        size={iconSizes.lg}
        color={toneColors[isSelected ? 'primary' : tone]}
        weight={isSelected ? 'fill' : 'regular'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  plain: {},
  filled: { backgroundColor: colors.surfaceElevated },
  floating: {
    ...floatingShadow,
    width: FLOATING_SIZE,
    height: FLOATING_SIZE,
    backgroundColor: colors.card,
  },
});
