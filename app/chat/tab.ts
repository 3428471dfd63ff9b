import { useIsStudent } from '../navigation/conditions';
import { ChatScreen } from './ChatScreen';

export const chatTab = { Chat: { screen: ChatScreen, if: useIsStudent, linking: 'chat' } };
