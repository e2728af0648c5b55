/**
 * Runs inside the web view, after `config` is defined; see `viewer-messages.ts` for its protocol.
 * It is a string because Hermes keeps no source text of a function.
 */
export const VIEWER_SCRIPT = `
const REQUEST_DELAY_MS = 200;
const LOADED_SCREEN_COUNT = 1;
const RETAINED_SCREEN_COUNT = 4;
const SHARP_ZOOM_THRESHOLD = 1.4;

const container = document.querySelector("main");
const pages = Array.from(container.children);
const requestedWidths = new Map();
let zoom = 1;
let requestTimer;

function sendEvent(event) {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

function findPageIndex(viewportY) {
  let low = 0;
  let high = pages.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (pages[middle].getBoundingClientRect().bottom < viewportY) low = middle + 1;
    else high = middle;
  }
  return low;
}

function findPageRange(screenCount) {
  return [findPageIndex(-screenCount * innerHeight), findPageIndex((screenCount + 1) * innerHeight)];
}

function requestPage(index) {
  const isZoomed = zoom * visualViewport.scale > SHARP_ZOOM_THRESHOLD;
  const width = isZoomed ? config.zoomedWidth : config.defaultWidth;
  if (requestedWidths.get(index) >= width) return;
  requestedWidths.set(index, width);
  sendEvent({ type: "pageRequested", pageNumber: index + 1, width });
}

function unloadPage(index) {
  requestedWidths.delete(index);
  pages[index].replaceChildren();
}

function updateLoadedPages() {
  const [firstRetained, lastRetained] = findPageRange(RETAINED_SCREEN_COUNT);
  for (const index of requestedWidths.keys()) {
    if (index < firstRetained || index > lastRetained) unloadPage(index);
  }
  for (const screenCount of [0, LOADED_SCREEN_COUNT]) {
    const [first, last] = findPageRange(screenCount);
    for (let index = first; index <= last; index++) requestPage(index);
  }
}

function handleViewportChange() {
  const isAtEnd = scrollY > 0 && scrollY + innerHeight >= document.body.scrollHeight - 1;
  const index = isAtEnd ? pages.length - 1 : findPageIndex(Math.min(scrollY, innerHeight / 6));
  sendEvent({ type: "positionChanged", pageNumber: index + 1 });
  // Throttled, so that a fling requests few of the pages that it passes.
  requestTimer ??= setTimeout(() => {
    requestTimer = undefined;
    updateLoadedPages();
  }, REQUEST_DELAY_MS);
}

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

function fillPage({ pageNumber, width }, ...children) {
  if (requestedWidths.get(pageNumber - 1) === width) pages[pageNumber - 1].replaceChildren(...children);
}

const commandHandlers = {
  showPage(command) {
    const image = createElement("img", {
      alt: pages[command.pageNumber - 1].dataset.label,
      onload: () => fillPage(command, image),
      src: "data:image/jpeg;base64," + command.base64
    });
  },
  showPageError(command) {
    const retryFailedPages = () => {
      for (const index of requestedWidths.keys()) {
        if (pages[index].querySelector("button")) unloadPage(index);
      }
      updateLoadedPages();
    };
    const isShown = pages[command.pageNumber - 1].querySelector("img") !== null;
    if (isShown) return;
    fillPage(
      command,
      createElement("p", { textContent: command.message }),
      createElement("button", { textContent: config.retryLabel, onclick: retryFailedPages })
    );
  },
  setZoom(command) {
    const centerX = (scrollX + innerWidth / 2) / container.offsetWidth;
    const top = scrollY / container.offsetHeight;
    zoom = command.zoom;
    container.style.width = zoom * 100 + "%";
    scrollTo(centerX * container.offsetWidth - innerWidth / 2, top * container.offsetHeight);
    handleViewportChange();
  }
};

addEventListener("message", event => {
  const command = JSON.parse(event.data);
  commandHandlers[command.type](command);
});
addEventListener("scroll", handleViewportChange, { passive: true });
visualViewport.addEventListener("resize", handleViewportChange);

// The web view may have no size yet when this script runs.
const firstLayoutObserver = new ResizeObserver(() => {
  if (innerWidth === 0 || innerHeight === 0) return;
  firstLayoutObserver.disconnect();
  pages[config.initialPageNumber - 1].scrollIntoView();
  updateLoadedPages();
});
firstLayoutObserver.observe(container);
`;
