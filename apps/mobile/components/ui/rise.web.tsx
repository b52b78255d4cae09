import { StyleSheet, View, type ViewProps } from 'react-native';

const lessMotion = matchMedia('(prefers-reduced-motion: reduce)');

/** A CSS animation, so that the first screen needs no animation library. */
export function Rise({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[style, !lessMotion.matches && styles.rise]} />;
}

const styles = StyleSheet.create({
  rise: {
    animationDuration: '180ms',
    animationTimingFunction: 'ease-out',
    animationKeyframes: [{ from: { transform: 'translateY(14px)' } }],
  } as object,
});
