import { useNavigation } from '@react-navigation/native';
import { editionOpened } from '@/store/choices';
import { useAppDispatch } from './use-store';

/** Gives the function that opens an edition and shows its tabs. */
export function useEnterEdition(): (editionId: string) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return (editionId) => {
    dispatch(editionOpened(editionId));
    navigation.navigate('Home', undefined, { pop: true });
  };
}
