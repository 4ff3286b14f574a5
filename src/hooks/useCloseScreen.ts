import { router, useNavigation } from 'expo-router';

/** Returns a function that goes back from this screen, and does nothing once another is on top. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) router.back();
  };
}
