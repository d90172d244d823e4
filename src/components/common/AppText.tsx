import { Text, type TextProps } from 'react-native';

import { toneColors, typography, type TextVariant, type Tone } from '../../constants/theme';

const MAX_FONT_SCALE = 2;
const LARGE_VARIANT_MAX_FONT_SCALE = 1.3;
const LARGE_VARIANTS: TextVariant[] = ['display', 'title', 'stat', 'compactStat'];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', tone, align, style, ...props }: AppTextProps) {
  const color = toneColors[tone ?? (variant === 'label' ? 'muted' : 'default')];
  return (
    <Text
      maxFontSizeMultiplier={
        LARGE_VARIANTS.includes(variant) ? LARGE_VARIANT_MAX_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[typography[variant], { color, textAlign: align }, style]}
      {...props}
    />
  );
}
