import { useNavigationState, useRoute } from 'expo-router/react-navigation';

/** Returns the number of stack screens above the calling one: 0 for the focused screen. */
export function useScreenDepth(): number {
  const { key } = useRoute();
  return useNavigationState(({ index: focusedIndex, routes }) => {
    const routeIndex = routes.findIndex((route) => route.key === key);
    // A pushed screen first renders before the navigation state includes its route.
    return routeIndex === -1 ? 0 : focusedIndex - routeIndex;
  });
}
