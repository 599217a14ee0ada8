import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {flushSync} from 'react-dom';

const PAGE_GAP_PIXELS = 10;
const CANVAS_WIDTH_PIXELS = 1800;
const DOUBLE_CLICK_SCALE = 2.5;
const WHEEL_PIXELS_PER_DOUBLING = 200;

/** Resolves to one canvas per page of the PDF at `uri`. */
async function renderPages(uri) {
  const [pdfjs, worker] = await Promise.all([
    import('pdfjs-dist'),
    import('pdfjs-dist/build/pdf.worker.min.mjs?url'),
  ]);
  pdfjs.GlobalWorkerOptions.workerSrc = worker.default;
  const loadingTask = pdfjs.getDocument({url: uri, isEvalSupported: false});
  try {
    const pdf = await loadingTask.promise;
    const canvases = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber);
      const scale = CANVAS_WIDTH_PIXELS / page.getViewport({scale: 1}).width;
      const viewport = page.getViewport({scale});
      const canvas = document.createElement('canvas');
      canvas.dir = 'ltr';
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      canvas.style.width = '100%';
      const canvasContext = canvas.getContext('2d');
      await page.render({canvasContext, viewport}).promise;
      canvases.push(canvas);
    }
    return canvases;
  } finally {
    await loadingTask.destroy();
  }
}

function getVisiblePage(scroller, canvases) {
  const scrollRange = scroller.scrollHeight - scroller.clientHeight;
  const scrollFraction = scrollRange > 0 ? scroller.scrollTop / scrollRange : 0;
  // The probe moves down the viewport, so that the last page can be reached.
  const probeY = scrollFraction * scroller.scrollHeight;
  return canvases.filter((canvas) => canvas.offsetTop <= probeY).length;
}

/**
 * The browser version of adapters/PdfView.js, on PDF.js. A double click, or the
 * wheel with Ctrl (a trackpad pinch), zooms.
 */
export default function PdfView({
  uri,
  initialPage,
  initialScale,
  maxScale,
  backgroundColor,
  label,
  onLoad,
  onPageChange,
  onScaleChange,
  onError,
}) {
  const scrollerRef = useRef(null);
  const pagesRef = useRef(null);
  const [scale, setScale] = useState(initialScale);

  const showPages = useEffectEvent((canvases) => {
    pagesRef.current.replaceChildren(...canvases);
    const canvas = canvases[Math.min(initialPage, canvases.length) - 1];
    scrollerRef.current.scrollTop = canvas.offsetTop;
    onLoad(canvases.length);
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    renderPages(uri).then(
      (canvases) => isMounted && showPages(canvases),
      (error) => isMounted && reportError(error),
    );
    return () => {
      isMounted = false;
    };
  }, [uri]);

  function zoomAtPointer(requestedScale, {clientX, clientY}) {
    const nextScale = Math.min(Math.max(requestedScale, 1), maxScale);
    const {left, top} = pagesRef.current.getBoundingClientRect();
    const {scrollLeft, scrollTop} = scrollerRef.current;
    const growth = nextScale / scale - 1;
    flushSync(() => setScale(nextScale));
    scrollerRef.current.scrollTo(
      scrollLeft + (clientX - left) * growth,
      scrollTop + (clientY - top) * growth,
    );
    onScaleChange(nextScale);
  }

  const handleWheel = useEffectEvent((event) => {
    if (event.ctrlKey) {
      event.preventDefault();
      const factor = 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING);
      zoomAtPointer(scale * factor, event);
    }
  });

  // React's wheel listener is passive and cannot prevent the browser's zoom.
  useEffect(() => {
    const scroller = scrollerRef.current;
    const listener = (event) => handleWheel(event);
    scroller.addEventListener('wheel', listener, {passive: false});
    return () => scroller.removeEventListener('wheel', listener);
  }, []);

  return (
    <div
      ref={scrollerRef}
      dir="ltr"
      role="document"
      tabIndex={0}
      aria-label={label}
      data-scale={scale}
      onScroll={({currentTarget}) =>
        onPageChange(
          getVisiblePage(currentTarget, [...pagesRef.current.children]),
        )
      }
      onDoubleClick={(event) =>
        zoomAtPointer(scale > 1 ? 1 : DOUBLE_CLICK_SCALE, event)
      }
      style={{...styles.scroller, backgroundColor}}>
      <div ref={pagesRef} style={{...styles.pages, width: `${scale * 100}%`}} />
    </div>
  );
}

const styles = {
  scroller: {
    position: 'absolute',
    inset: 0,
    overflow: 'auto',
    scrollbarWidth: 'none',
    userSelect: 'none',
  },
  pages: {display: 'grid', gap: PAGE_GAP_PIXELS},
};
