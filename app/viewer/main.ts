import './stream-iterator';
import './viewer.css';
import type { Source, ViewerCommand } from './bridge';
import { zoomByGestures } from './gestures';
import { keepHighlightsOnRedraw, showHighlights } from './highlights';
import { onCommand, tell } from './host';
import { loadPdf } from './load-pdf';
import { goToPage, reveal } from './navigation';
import { eventBus, scroller, showPdf, viewer, visiblePages } from './pages';
import { listenForShortcuts } from './shortcuts';
import { Transport } from './transport';
import { changeZoom, refitOnResize } from './zoom';

let transport: Transport | undefined;

function reportMoves(): void {
  let reported = '';
  function report(): void {
    const page = viewer.currentPageNumber;
    const visible = [page, ...visiblePages()];
    const view = { page, firstVisible: Math.min(...visible), lastVisible: Math.max(...visible) };
    if (JSON.stringify(view) !== reported) tell({ type: 'moved', ...view });
    reported = JSON.stringify(view);
  }
  // A jump or zoom passes over other pages before it settles, all within one task.
  eventBus.on('updateviewarea', () => queueMicrotask(report));
  report();
}

/** Links within the document are PDF.js's to follow. The rest are the app's. */
function handOverLink(event: MouseEvent): void {
  const url = (event.target as Element).closest('a')?.getAttribute('href');
  if (typeof url !== 'string') return;
  event.preventDefault();
  if (url && !url.startsWith('#')) tell({ type: 'linkPressed', url });
}

async function open(source: Source, sizeBytes: number, page: number): Promise<void> {
  eventBus.on('pagerendered', () => tell({ type: 'drawn' }), { once: true });
  try {
    transport = new Transport(source, sizeBytes);
    await showPdf(await loadPdf(transport), page);
    await goToPage(page);
  } catch (error) {
    const isLocked = error instanceof Error && error.name === 'PasswordException';
    tell({ type: 'failed', reason: isLocked ? 'password' : 'unreadable' });
    return;
  }
  reportMoves();
  refitOnResize();
  zoomByGestures();
  keepHighlightsOnRedraw();
  tell({ type: 'opened', pageCount: viewer.pagesCount });
}

async function obey(command: ViewerCommand): Promise<void> {
  switch (command.type) {
    case 'open':
      return open(command.source, command.sizeBytes, command.page);
    case 'source':
      return transport?.readFrom(command.source);
    case 'goTo':
      return goToPage(command.page);
    case 'zoom':
      return changeZoom(command.change);
    case 'highlight':
      return showHighlights(command.pages, command.current);
    case 'reveal':
      return reveal(command.page, command.rectangles);
  }
}

scroller.addEventListener('click', handOverLink, true);
listenForShortcuts((name) => tell({ type: 'shortcut', name }));
onCommand((command) => void obey(command));
tell({ type: 'ready' });
