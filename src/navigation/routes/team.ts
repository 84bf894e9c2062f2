import { GroupEditorScreen } from '@/screens/team/group-editor-screen';
import { InviteScreen } from '@/screens/team/invite-screen';
import { TeamScreen } from '@/screens/team/team-screen';

export const teamRoutes = {
  Team: { screen: TeamScreen, linking: 'team' },
  Invite: { screen: InviteScreen, linking: 'invite' },
  GroupEditor: { screen: GroupEditorScreen, linking: 'group-editor/:groupId?' },
};
