/** Preview entry point: runs the phone app in a browser, with stand-ins for the native parts. */
import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import {createRoot} from 'react-dom/client';
import App from '../../App';
import {createAppStore} from '../../src/store/createAppStore';
import {createPreviewServices} from './createPreviewServices';
import {emulateFontScale} from './emulateFontScale';

emulateFontScale();
const services = createPreviewServices();

createRoot(document.getElementById('root')!).render(
  <App services={services} store={createAppStore(services)} />,
);
