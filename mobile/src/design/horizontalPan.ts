import { Gesture, type PanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 8;
const VERTICAL_TOLERANCE = 12;

/** Returns a pan that fails on vertical movement, so that the enclosing view still scrolls. */
export function createHorizontalPan(): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE]);
}
