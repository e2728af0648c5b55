/** From the web view to the app. */
export type ViewerEvent =
  | { type: "pageRequested"; pageNumber: number; width: number }
  | { type: "positionChanged"; pageNumber: number };

/** From the app to the web view. */
export type ViewerCommand =
  | { type: "showPage"; pageNumber: number; width: number; base64: string }
  | {
      type: "showPageError";
      pageNumber: number;
      width: number;
      message: string;
    }
  | { type: "setZoom"; zoom: number };
