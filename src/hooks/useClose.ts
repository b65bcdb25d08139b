import {useNavigation} from '@react-navigation/native';

/** Closes the screen after slow work, unless its user has left it in the meantime. */
export function useClose(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
