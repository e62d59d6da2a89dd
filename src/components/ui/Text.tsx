import { Children, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { useLanguage } from '@/i18n/language';
import { fontFamilies } from '@/theme/fonts';
import { useTheme } from '@/theme/theme';
import { type Colors, type TextVariant, typeScale } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  align?: TextStyle['textAlign'];
  /** A lower limit on the system text size than the variant's, for text in a bar of fixed size. */
  maxScale?: number;
}

const HANGUL_PATTERN = /[ㄱ-ㅣ가-힣]/;

function containsHangul(children: ReactNode): boolean {
  return Children.toArray(children).some((child) => typeof child === 'string' && HANGUL_PATTERN.test(child));
}

/** Returns the font and size of `variant`. It applies the system text size, so pass `allowFontScaling={false}`. */
export function useTextStyle(
  variant: TextVariant,
  isKorean: boolean,
  maxScale: number = Infinity,
): TextStyle {
  const { fontSize, lineHeight, maxScale: variantMaxScale } = typeScale[variant];
  const scale = Math.min(useTheme().fontScale, variantMaxScale, maxScale);
  return {
    fontFamily: isKorean ? fontFamilies.korean : fontFamilies.latin,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    includeFontPadding: false,
  };
}

export function Text(props: TextProps): ReactElement {
  const { variant = 'body', color = 'text', align, maxScale, style, ...nativeProps } = props;
  const { colors } = useTheme();
  // Public Sans has no Hangul.
  const isKorean = useLanguage() === 'ko' || containsHangul(props.children);
  const textStyle = useTextStyle(variant, isKorean, maxScale);
  return (
    <NativeText
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...nativeProps}
    />
  );
}
