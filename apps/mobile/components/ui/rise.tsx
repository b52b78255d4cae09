import type { ViewProps } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

/** The one entrance motion. Reanimated leaves it out when the system asks for less motion. */
export function Rise(props: ViewProps) {
  return <Animated.View {...props} entering={FadeInDown.duration(180)} />;
}
