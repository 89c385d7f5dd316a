import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow.js';

export default function NavigationRow({ route, ...listRowProps }) {
  const navigation = useNavigation();
  return <ListRow hasChevron onPress={() => navigation.navigate(route)} {...listRowProps} />;
}
