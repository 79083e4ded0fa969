import {useNavigation} from '@react-navigation/native';
import {Avatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {useDisplayName} from '../../hooks/useDisplayName';

/** Names a user and opens their admin page. `description` is their part in the record shown. */
export function UserLinkRow({userId, description}) {
  const navigation = useNavigation();
  const displayName = useDisplayName(userId);

  return (
    <ListRow
      start={<Avatar name={displayName} size={36} />}
      title={displayName}
      description={description}
      onPress={() => navigation.push('AdminUser', {userId})}
    />
  );
}
