import {BinImportScreen} from './BinImportScreen';
import {ImportStepsScreen} from './ImportStepsScreen';

export const binImportRoutes = [
  {name: 'BinImport', component: BinImportScreen},
  {name: 'BinImportSteps', component: ImportStepsScreen},
];
