import { StackActions, useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectExplorerFilter } from '../store/explorerFilterSlice.js';

/** Returns a function that lists all master games of `fen`, under the explorer's filters. */
export function useOpenPositionGames(fen, orientation) {
  const navigation = useNavigation();
  const { sinceYear, ...filter } = useSelector(selectExplorerFilter);
  return () => {
    const criteria = { fen, ...filter, fromYear: sinceYear };
    navigation.dispatch(StackActions.push('GameSearch', { criteria, orientation }));
  };
}
