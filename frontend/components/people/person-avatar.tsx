import type { Person } from '@wellmet/contract/people';
import type { ReactNode } from 'react';
import { Avatar, type AvatarProps } from '@/components/ui/avatar';
import { useServerImage } from '@/hooks/use-server-image';

interface Props extends Omit<AvatarProps, 'name' | 'photo'> {
  person: Pick<Person, 'name' | 'photoUrl'> | null | undefined;
}

export function PersonAvatar({ person, ...avatar }: Props): ReactNode {
  const photo = useServerImage(person?.photoUrl);
  return <Avatar name={person?.name ?? ''} photo={photo} {...avatar} />;
}
