import {useState, type ReactNode} from 'react';
import {Animated, Easing, type StyleProp, type ViewStyle} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import type {StepDirection} from '../../domain/calendar/periods';

const ACTIVATION_DISTANCE = 14;
const STEP_DISTANCE = 64;
/** A flick counts for the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;
const ENTRY_DISTANCE = 96;
const SETTLE_DURATION_MS = 180;

type SwipeAreaProps = {
  onStep: (direction: StepDirection) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Follows a sideways drag, and steps to the adjacent period on release. */
const SwipeArea = ({onStep, style, children}: SwipeAreaProps) => {
  const [translateX] = useState(() => new Animated.Value(0));
  const gesture = usePanGesture({
    testID: 'period-swipe',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({translationX}) => translateX.setValue(translationX),
    onDeactivate: ({translationX, velocityX, canceled}) => {
      const distance = translationX + velocityX * FLICK_SECONDS;
      if (!canceled && Math.abs(distance) >= STEP_DISTANCE) {
        const direction = distance < 0 ? 1 : -1;
        onStep(direction);
        translateX.setValue(direction * ENTRY_DISTANCE);
      }
      Animated.timing(translateX, {
        toValue: 0,
        duration: SETTLE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[style, {transform: [{translateX}]}]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
};

export default SwipeArea;
