import type { ReactElement } from 'react';
import { Avatar, Button, type ButtonProps, ListRow } from '../../components/ui';

interface MemberRowProps {
  username: string;
  subtitle: string;
  action: ButtonProps;
}

export function MemberRow({ username, subtitle, action }: MemberRowProps): ReactElement {
  return (
    <ListRow
      title={username}
      subtitle={subtitle}
      leading={<Avatar username={username} />}
      isDetailWide
      detail={<Button variant="secondary" size="small" {...action} />}
    />
  );
}
