import { useIsSignedIn, useIsStudent } from '../navigation/conditions';
import { ClassPickerScreen } from './ClassPickerScreen';
import { CreateClassScreen } from './CreateClassScreen';
import { InviteScreen } from './InviteScreen';
import { JoinClassScreen } from './JoinClassScreen';
import { ShareInviteScreen } from './ShareInviteScreen';

export const classScreens = {
  ClassPicker: { screen: ClassPickerScreen, if: useIsSignedIn, linking: 'classes' },
  CreateClass: { screen: CreateClassScreen, if: useIsSignedIn, linking: 'classes/new' },
  JoinClass: { screen: JoinClassScreen, if: useIsSignedIn, linking: 'join' },
  Invite: { screen: InviteScreen, linking: 'join/:code' },
  ShareInvite: { screen: ShareInviteScreen, if: useIsStudent, linking: 'invite' },
};
