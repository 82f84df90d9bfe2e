import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

/** Holds still while another screen is in front, so that typing there redraws nothing here. */
export default function useFocusedSelector(selector) {
  const focused = useIsFocused();
  return useSelector(selector, (a, b) => !focused || a === b);
}
