import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';
import { createStore } from '../../../src/store';
import { Bench } from './Bench';
import Panel from './Panel';

const [bench] = await Promise.all([Bench.connect(), LoadSkiaWeb({ locateFile: () => canvasKit })]);
// Skia's components need CanvasKit by the time that they are imported.
const { default: App } = await import('../../../App');
const store = createStore(bench.services);
createRoot(document.getElementById('phone')!).render(<App store={store} />);

// The phone has a frame of its own, so that the app sees a phone's window. It also opens alone.
const panel = parent.document.getElementById('panel');
if (panel) {
  const holder = parent.document.createElement('div');
  holder.style.display = 'contents';
  panel.replaceChildren(holder);
  createRoot(holder).render(<Panel bench={bench} store={store} />);
}
Object.assign(window, { bench, store });
