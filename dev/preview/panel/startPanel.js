import './panel.css';
import {createRoot} from 'react-dom/client';
import {PreviewPage} from './PreviewPage';

export function startPanel() {
  createRoot(document.getElementById('root')).render(<PreviewPage />);
}
