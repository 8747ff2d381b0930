import { useReducedMotion } from 'react-native-reanimated';

/** iOS slides between screens even with Reduce Motion on. */
export function useStackAnimation(): 'fade' | 'default' {
  return useReducedMotion() ? 'fade' : 'default';
}
