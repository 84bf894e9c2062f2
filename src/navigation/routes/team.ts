import { AuditLogScreen } from '@/screens/team/audit-log-screen';
import { GroupEditorScreen } from '@/screens/team/group-editor-screen';
import { InviteScreen } from '@/screens/team/invite-screen';
import { PersonScreen } from '@/screens/team/person-screen';
import { StaffingGapsScreen } from '@/screens/team/staffing-gaps-screen';
import { TeamScreen } from '@/screens/team/team-screen';

export const teamRoutes = {
  Team: { screen: TeamScreen, linking: 'team' },
  Person: { screen: PersonScreen, linking: 'team/:userId' },
  Invite: { screen: InviteScreen, linking: 'invite' },
  GroupEditor: { screen: GroupEditorScreen, linking: 'group-editor/:groupId?' },
  StaffingGaps: { screen: StaffingGapsScreen, linking: 'staffing-gaps' },
  AuditLog: { screen: AuditLogScreen, linking: 'audit-log' },
};
