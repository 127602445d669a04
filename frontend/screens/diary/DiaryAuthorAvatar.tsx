import { meEndpoints } from '@carehome/contract/me';
import { Avatar } from '../../components/people/Avatar';
import { useItem } from '../../hooks/useItem';

/** For a member known only by id and name. */
export function DiaryAuthorAvatar({ id, name, size }: { id: string; name: string; size?: number }) {
    const { item } = useItem(meEndpoints.photoOf, { params: { id } });
    return <Avatar name={name} size={size} photoKey={item?.avatar_key} />;
}
