export const linking = {
  prefixes: ['tidypin://'],
  config: {
    initialRouteName: 'Main',
    screens: {
      Main: {
        screens: {
          AroundMe: 'map',
          Contributions: 'contributions',
          Dashboard: 'dashboard',
          Statistics: 'statistics',
          Rankings: 'rankings',
          ChatList: 'chat',
          Organisation: 'organisation',
          Settings: 'settings',
        },
      },
      TrashDetail: 'reports/:reportId',
      BinDetail: 'bins/:binId',
      IncidentDetail: 'incidents/:incidentId',
      Conversation: 'chat/:userId',
    },
  },
};
