import { useNavigation } from '@react-navigation/native';

/** Goes to the previous screen, or to Home when there is none. */
export function useGoBack() {
  const navigation = useNavigation();
  return (): void => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
}
