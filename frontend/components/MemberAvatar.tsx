import { meEndpoints } from '@carehome/contract/me';
import { useItem } from '../hooks/useItem';
import { Avatar } from './Avatar';

/** For a member known only by id and name. */
export function MemberAvatar({ id, name, size }: { id: string; name: string; size?: number }) {
    const { item } = useItem(meEndpoints.photoOf, { params: { id } });
    return <Avatar name={name} size={size} photoKey={item?.avatar_key} />;
}
