import { agenda } from './agenda';
import { announcements } from './announcements';
import { attendees } from './attendees';
import { badge } from './badge';
import { blocks } from './blocks';
import { channels } from './channels';
import { chat } from './chat';
import { checkIn } from './check-in';
import { common } from './common';
import { connections } from './connections';
import { contacts } from './contacts';
import { editions } from './editions';
import { imports } from './imports';
import { interests } from './interests';
import { invitations } from './invitations';
import { manage } from './manage';
import { map } from './map';
import { metrics } from './metrics';
import { people } from './people';
import { profile } from './profile';
import { reasons } from './reasons';
import { reports } from './reports';
import { shell } from './shell';
import { signIn } from './sign-in';
import { sponsors } from './sponsors';

export const en = {
  agenda,
  announcements,
  attendees,
  badge,
  blocks,
  channels,
  chat,
  checkIn,
  common,
  connections,
  contacts,
  editions,
  imports,
  interests,
  invitations,
  manage,
  map,
  metrics,
  people,
  profile,
  reasons,
  reports,
  shell,
  signIn,
  sponsors,
};
