import {AroundMeScreen} from './AroundMeScreen';
import {BinDetailScreen} from './BinDetailScreen';
import {ClusterListScreen} from './ClusterListScreen';
import {IncidentDetailScreen} from './IncidentDetailScreen';
import {PhotoViewerScreen} from './PhotoViewerScreen';
import {SuitableBinsScreen} from './SuitableBinsScreen';
import {TrashDetailScreen} from './TrashDetailScreen';

export const mapRoutes = [
  {name: 'AroundMe', component: AroundMeScreen},
  {name: 'ClusterList', component: ClusterListScreen},
  {name: 'TrashDetail', component: TrashDetailScreen},
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    // A horizontal swipe changes the photo.
    options: {animation: 'fade', gestureEnabled: false},
  },
  {name: 'SuitableBins', component: SuitableBinsScreen},
  {name: 'BinDetail', component: BinDetailScreen},
  {name: 'IncidentDetail', component: IncidentDetailScreen},
];
