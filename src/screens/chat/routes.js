import {ChatListScreen} from './ChatListScreen';
import {ConversationScreen} from './ConversationScreen';

export const chatRoutes = [
  {name: 'ChatList', component: ChatListScreen},
  {
    name: 'Conversation',
    component: ConversationScreen,
    getId: ({params}) => params.userId,
  },
];
