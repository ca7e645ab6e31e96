import {createRoot} from 'react-dom/client';
import {DesktopPage} from './components/DesktopPage';
import {MediaLoader} from './media/MediaLoader';

createRoot(document.getElementById('root')!).render(
  <DesktopPage loader={new MediaLoader()} />,
);
