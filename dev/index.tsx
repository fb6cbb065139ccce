import { createRoot } from 'react-dom/client';
import App from '../App';
import './preview.css';
import { parsePreviewOptions } from './previewOptions';
import { createPreviewServices } from './previewServices';
import { applyTextScale } from './textScale';

const options = parsePreviewOptions(window.location.search);
document.documentElement.classList.toggle('tablet', options.isTablet);
applyTextScale(options.textScale);

// Lets the console and browser tests change a failure switch at any time.
Object.assign(window, { failures: options.failures });

// A phone has its fonts at launch; a browser would fetch each at first use.
await Promise.all(Array.from(document.fonts, font => font.load()));
const services = await createPreviewServices(options);
performance.mark('database-loaded');

createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
